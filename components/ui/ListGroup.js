import { Children } from "react";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { space } from "../../design";
import { Card } from "./Card";

export function ListGroup({ bare, children, ...rest }) {
  const styles = useStyles();
  const rows = Children.toArray(children).map((row, index) => (
    <View key={row.key} style={[index > 0 && styles.divided, !bare && styles.inset]}>
      {row}
    </View>
  ));
  return bare ? (
    <View {...rest}>{rows}</View>
  ) : (
    <Card padding="none" gap="none" {...rest}>
      {rows}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  inset: { marginHorizontal: space.lg },
}));
