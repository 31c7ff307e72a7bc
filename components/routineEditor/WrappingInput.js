import { StyleSheet, View } from "react-native";

import { space, typography } from "../../design";
import { Input } from "../fields";
import { Words } from "../ui";

/** One line of text that wraps instead of scrolling. An unseen copy of it sets the height. */
export function WrappingInput({ value, placeholder, onChangeText, ...input }) {
  return (
    <View style={styles.frame}>
      <Words aria-hidden style={[styles.text, styles.unseen]}>
        {value || placeholder}
      </Words>
      <Input
        multiline
        blurOnSubmit
        scrollEnabled={false}
        value={value}
        placeholder={placeholder}
        onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, " "))}
        style={[styles.text, styles.over]}
        {...input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  text: { ...typography.section, paddingHorizontal: 0, paddingVertical: space.md },
  unseen: { opacity: 0 },
  over: { position: "absolute", width: "100%", height: "100%", overflow: "hidden" },
});
