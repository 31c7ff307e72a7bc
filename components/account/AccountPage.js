import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Wren } from "../art";
import { Column, Page, Words } from "../ui";
import { ScenePanel } from "../welcome";

const DISC = 88;
const HEIGHT_FOR_WREN = 700;

/** A page on the way in. A tablet adds Welcome's scene; a phone on its side splits it in two. */
export function AccountPage({ pose = "waving", title, message, children, ...page }) {
  const styles = useStyles();
  const { height, isWide, isShort, isRoomy: hasScene, isLandscape, isLargeText } = useLayout();
  const isSplit = isWide && isShort && !isLargeText;
  const hasRoom = isSplit ? Boolean(title) : height >= HEIGHT_FOR_WREN && !isLargeText;
  const hasWren = Boolean(pose) && !hasScene && hasRoom;

  return (
    <View style={[styles.frame, isLandscape && styles.sideBySide]}>
      {hasScene && <ScenePanel heightShare={0.32} />}
      <Page {...page}>
        <Column
          gap="lg"
          style={[
            styles.column,
            hasScene && isLandscape && styles.centred,
            (isShort || isLargeText) && styles.broad,
            isSplit && styles.split,
          ]}
        >
          {(hasWren || title) && (
            <Column gap="xs" align="center" style={isSplit && styles.aside}>
              {hasWren && (
                <View style={[styles.disc, title && styles.overTitle]}>
                  <Wren pose={pose} size={DISC * 0.74} />
                </View>
              )}
              {title && (
                <Words variant="title" heading={1} center>
                  {title}
                </Words>
              )}
              {message && (
                <Words tone="muted" center>
                  {message}
                </Words>
              )}
            </Column>
          )}
          <Column gap="lg" grow={isSplit}>
            {children}
          </Column>
        </Column>
      </Page>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  sideBySide: { flexDirection: "row" },
  column: { alignSelf: "center", width: "100%", maxWidth: sizes.sheet },
  centred: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.xxl,
    paddingBottom: space.huge,
  },
  broad: { maxWidth: sizes.form },
  split: { flexDirection: "row", gap: space.xxxl },
  aside: { width: "40%" },
  overTitle: { marginBottom: space.md },
  disc: {
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "center",
    width: DISC,
    height: DISC,
    borderRadius: radius.pill,
    backgroundColor: colors.coinSoft,
  },
}));
