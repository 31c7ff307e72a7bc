import { Children, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Row } from "./Stack";

export function Grid({ minWidth, maxColumns = 12, gap = "md", children, ...rest }) {
  const { fontScale } = useLayout();
  const frame = useRef(null);
  const [width, setWidth] = useState(0);

  // Measuring in a layout effect is synchronous, so the first paint already has its columns.
  useLayoutEffect(() => {
    frame.current.measure((x, y, measured) => setWidth(measured));
  }, []);

  const gutter = space[gap];
  const fitting = Math.floor((width + gutter) / (minWidth * fontScale + gutter));
  const columns = Math.max(1, Math.min(maxColumns, fitting));
  const cell = { width: width ? Math.floor((width + gutter) / columns - gutter) : "100%" };

  return (
    <Row
      ref={frame}
      wrap
      align="stretch"
      gap={gap}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      {...rest}
    >
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </Row>
  );
}
