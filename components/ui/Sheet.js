import X from "lucide-react-native/icons/x";
import { use, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { InFrontContext } from "../../context/InFrontContext";
import { themedStyles } from "../../context/ThemeContext";
import { motion, radius, shadows, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { usePrefersCalm } from "../../hooks/usePrefersCalm";
import { Overlay } from "./Overlay";
import { RoundButton } from "./RoundButton";
import { Column, Row } from "./Stack";
import { ToastHost } from "./ToastHost";
import { Words } from "./Words";

// With no `visible` prop, a sheet is open for as long as it is mounted.
export function Sheet(props) {
  // A modal floats over the whole app, so it steps aside when its own screen is covered.
  const isInFront = use(InFrontContext);
  const isOpen = !("visible" in props) || props.visible;
  return isOpen && isInFront ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, label = title, onClose, footer, scroll = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isRoomy, isLargeText } = useLayout();
  const [overflows, measuring] = useOverflow();
  const prefersCalm = usePrefersCalm();
  // Not a Pressable, which would take the keyboard's focus when the sheet opens.
  const closeOnTap = Platform.select({
    web: { onClick: onClose },
    default: { onStartShouldSetResponder: () => true, onResponderRelease: onClose },
  });

  return (
    <Overlay label={label} onClose={onClose}>
      <View style={styles.scrim} {...closeOnTap} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, isRoomy && styles.centred, { paddingTop: insets.top + space.lg }]}
      >
        <View
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isRoomy ? styles.floating : { paddingBottom: insets.bottom },
            scroll ? isLargeText && styles.broad : styles.tall,
            !prefersCalm && styles.rising,
          ]}
        >
          <Row justify="flex-end" style={styles.header}>
            {title ? (
              <Words variant="step" heading={2} grow>
                {title}
              </Words>
            ) : null}
            {onClose && <RoundButton icon={X} label={t("close")} onPress={onClose} />}
          </Row>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.body, footer && styles.aboveFooter]}
              {...(footer && measuring)}
            >
              {children}
            </ScrollView>
          ) : (
            <Column grow style={styles.fixedBody}>
              {children}
            </Column>
          )}
          {footer && (
            <Column gap="sm" style={[styles.footer, overflows && styles.ruled]}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
      <ToastHost inSheet />
    </Overlay>
  );
}

/** Whether a ScrollView holds more than it shows, and the props that find out. */
function useOverflow() {
  const heights = useRef({});
  const [overflows, setOverflows] = useState(false);

  function note(measured) {
    const { content, frame } = Object.assign(heights.current, measured);
    setOverflows(content > frame + 1);
  }

  const onLayout = ({ nativeEvent }) => note({ frame: nativeEvent.layout.height });
  const onContentSizeChange = (width, content) => note({ content });
  return [overflows, { onLayout, onContentSizeChange }];
}

const useStyles = themedStyles((colors) => ({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end", pointerEvents: "box-none" },
  centred: { justifyContent: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.sheet,
    borderTopLeftRadius: radius.child,
    borderTopRightRadius: radius.child,
    backgroundColor: colors.card,
    boxShadow: shadows.lifted,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  floating: { borderRadius: radius.child, marginBottom: space.lg },
  broad: { maxWidth: sizes.form },
  tall: { height: 640 },
  rising: Platform.select({
    web: {
      animationKeyframes: { from: { transform: `translateY(${space.huge}px)` } },
      animationDuration: `${motion.quick}ms`,
      animationTimingFunction: "ease-out",
    },
    default: {},
  }),
  header: {
    minHeight: sizes.target + space.lg,
    paddingTop: space.md,
    paddingStart: space.xl,
    paddingEnd: space.sm,
  },
  body: { gap: space.lg, padding: space.xl, paddingTop: space.xs },
  fixedBody: { paddingHorizontal: space.xl, paddingTop: space.xs },
  aboveFooter: { paddingBottom: space.md },
  footer: {
    padding: space.xl,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
  ruled: { borderTopColor: colors.hairline },
}));
