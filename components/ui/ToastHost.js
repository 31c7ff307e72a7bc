import { useEffect, useId } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { themedStyles } from "../../context/ThemeContext";
import { radius, shadows, sizes, space } from "../../design";
import { announce } from "../../services/announce";
import { hideToast, useToast } from "../../services/toast";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

const SHORTEST_STAY_MS = 3000;
const TIME_TO_ACT_MS = 4000;
const MS_PER_LETTER = 40;
const ABOVE_TAB_BAR = 88;

// A sheet covers the app's own host, so each has one too, and only the front one shows the toast.
const useSheetHosts = create(() => ({ ids: [] }));

function useIsInFront(inSheet) {
  const id = useId();
  useEffect(() => {
    if (!inSheet) return;
    useSheetHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useSheetHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, inSheet]);
  return useSheetHosts(({ ids }) => (inSheet ? ids.at(-1) === id : ids.length === 0));
}

export function ToastHost({ inSheet }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInFront = useIsInFront(inSheet);
  const toast = useToast((state) => (isInFront ? state.toast : null));
  const place = inSheet
    ? { top: insets.top + space.md }
    : { bottom: insets.bottom + ABOVE_TAB_BAR };

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === "ios") announce(toast.message);
    const stay = SHORTEST_STAY_MS + toast.message.length * MS_PER_LETTER;
    const timer = setTimeout(hideToast, toast.action ? stay + TIME_TO_ACT_MS : stay);
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View aria-live="polite" style={[styles.host, place]}>
      {toast && (
        <View testID="toast" style={styles.toast}>
          <View style={styles.message}>
            <Words variant="strong" tone="page">
              {toast.message}
            </Words>
          </View>
          {toast.action && (
            <Touchable onPress={act} style={styles.action}>
              <Words variant="strong" tone="primarySoft" style={styles.link}>
                {toast.action.label}
              </Words>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

// In a browser a child may opt back in from "none", and nested "box-none" views catch touches.
const pointerEvents = Platform.select({ web: "none", default: "box-none" });

const useStyles = themedStyles((colors) => ({
  host: {
    position: "absolute",
    start: space.lg,
    end: space.lg,
    alignItems: "center",
    pointerEvents,
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: sizes.sheet,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
    boxShadow: shadows.lifted,
    pointerEvents: "box-none",
  },
  message: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: "none",
  },
  action: { justifyContent: "center", minHeight: sizes.field, paddingHorizontal: space.lg },
  link: { textDecorationLine: "underline" },
}));
