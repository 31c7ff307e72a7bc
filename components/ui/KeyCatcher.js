import { View } from "react-native";

// Phones report hardware keys only to a focused text field, so here it is just the frame.
export function KeyCatcher({ style, children }) {
  return <View style={style}>{children}</View>;
}
