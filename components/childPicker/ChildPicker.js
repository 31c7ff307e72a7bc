import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChildTheme } from "../../context/ThemeContext";
import { space } from "../../design";
import { useChildPicker } from "../../hooks/child/useChildPicker";
import { useLayout } from "../../hooks/useLayout";
import { Logo } from "../art";
import { useChildColumn } from "../child";
import { OfflineChip } from "../shell";
import { Blank, Button, Column, Grid, Page, Row, Words } from "../ui";
import { ChildTile } from "./ChildTile";

const NARROWEST_TILE = 130;
const WIDEST_TILE = 360;
const LETTER_WIDTH = 19;

export function ChildPicker() {
  const { t } = useTranslation("child");
  const { children, pick, leave } = useChildPicker();
  const { fontScale, isLandscape, isLargeText, isShort, isNarrow, isRoomy } = useLayout();
  const { isCramped } = useChildColumn();
  const columns = columnsFor(children.length, isLandscape);
  const isSnug = isShort || isNarrow || (isLargeText && !isRoomy) || children.length > 4;
  const snugTile = isLargeText ? "wordy" : "small";
  const phoneTile = isSnug ? snugTile : "medium";
  const tabletTile = children.length <= 2 && !isCramped ? "huge" : "large";
  const tileSize = isRoomy ? tabletTile : phoneTile;
  const snugTitle = isLargeText ? "step" : "title";
  const Title = isSnug ? Row : Column;

  const grownUps = (
    <Row wrap justify="center">
      <Button pill variant="quiet" icon={Lock} label={t("picker.grownUps")} onPress={leave} />
      <OfflineChip />
    </Row>
  );

  return (
    <Page wide footer={grownUps}>
      <Column align="center" justify="center" gap={isSnug ? "md" : "xxl"} style={styles.stage}>
        <Title align="center" style={styles.title}>
          <Logo size={isSnug ? 48 : 80} />
          <Words variant={isSnug ? snugTitle : "display"} heading={1} center>
            {t("picker.title")}
          </Words>
        </Title>
        {children.length === 0 ? (
          <Blank
            compact
            pose="thinking"
            title={t("picker.nobody.title")}
            message={t("picker.nobody.message")}
            style={styles.nobody}
          />
        ) : (
          <Grid
            minWidth={narrowestTile(children, fontScale)}
            maxColumns={columns}
            gap="lg"
            style={{ width: "100%", maxWidth: columns * WIDEST_TILE * fontScale }}
          >
            {children.map((child) => (
              <ChildTheme key={child.id} color={child.color}>
                <ChildTile child={child} size={tileSize} onPress={() => pick(child)} />
              </ChildTheme>
            ))}
          </Grid>
        )}
      </Column>
    </Page>
  );
}

// Large text widens a tile only as far as a name needs, so that no sibling is pushed out of sight.
function narrowestTile(children, fontScale) {
  const letters = Math.max(...children.map(({ name }) => name.length));
  return Math.min(NARROWEST_TILE, Math.max(NARROWEST_TILE / fontScale, letters * LETTER_WIDTH));
}

// Even rows: four are two by two, and six are two threes.
function columnsFor(count, isLandscape) {
  const rows = Math.ceil(count / (isLandscape ? 4 : 3));
  return Math.ceil(count / rows);
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, paddingTop: space.md },
  title: { maxWidth: "100%" },
  nobody: { flexGrow: 0 },
});
