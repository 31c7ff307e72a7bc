import { View } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { Row, Words } from "../ui";
import { BackButton } from "./BackButton";
import { Balance } from "./Balance";
import { ChildFrame } from "./ChildFrame";
import { SwitchAvatar } from "./SwitchAvatar";

const SPACER = { flex: 1 };

/** A child's tab, or with `onBack` a page above the tabs. Other props are ChildFrame's. */
export function ChildPage({ title, onBack, children, ...frame }) {
  const { isWide, isNarrow, isLargeText } = useLayout();
  const isCrowded = !isWide && (isLargeText || (isNarrow && Boolean(onBack)));
  const isSnug = !isWide && (isNarrow || isLargeText || Boolean(onBack));
  const heading = (
    <Words variant={isSnug ? "step" : "title"} heading={1} grow={!isCrowded}>
      {title}
    </Words>
  );
  const header = (
    <Row gap={isSnug ? "sm" : "md"}>
      {onBack && <BackButton onPress={onBack} />}
      <SwitchAvatar />
      {isCrowded ? <View style={SPACER} /> : heading}
      <Balance />
    </Row>
  );
  return (
    <ChildFrame inTabs={!onBack} header={header} {...frame}>
      {isCrowded && heading}
      {children}
    </ChildFrame>
  );
}
