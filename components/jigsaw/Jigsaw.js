import { useState } from "react";
import { Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaView } from "react-native-safe-area-context";

import { themedStyles } from "../../context/ThemeContext";
import { space } from "../../design";
import { useJigsaw } from "../../hooks/puzzles/useJigsaw";
import { useJigsawTable } from "../../hooks/puzzles/useJigsawTable";
import { useLayout } from "../../hooks/useLayout";
import { Confetti } from "../celebrate";
import { PlayHeader } from "./PlayHeader";
import { Table } from "./Table";
import { Tools } from "./Tools";
import { WellDone } from "./WellDone";

/** Playing again begins a round that exists only here until its first piece is placed. */
export function Jigsaw({ puzzle, ...rest }) {
  const [begun, setBegun] = useState(0);
  const round = Math.max(begun, puzzle.progress?.round ?? 0);
  return (
    <Round
      key={round}
      puzzle={puzzle}
      round={round}
      onReplay={() => setBegun(round + 1)}
      {...rest}
    />
  );
}

function Round({ puzzle, childId, round, title, onBack, onReplay }) {
  const styles = useStyles();
  const { isWide, isRoomy, isLandscape } = useLayout();
  const game = useJigsaw({ puzzle, childId, round });
  const table = useJigsawTable(game);
  const hasToolsAbove = isWide || isLandscape;
  const tools = !game.isWhole && <Tools game={game} table={table} />;

  return (
    <GestureHandlerRootView style={styles.screen}>
      <SafeAreaView role="main" style={[styles.page, isRoomy && styles.roomy]}>
        <PlayHeader title={title} onBack={onBack}>
          {hasToolsAbove && tools}
        </PlayHeader>
        <View style={styles.table} onLayout={table.measure}>
          {table.layout && (
            <Table game={game} table={table} title={title}>
              {game.isWhole && (
                <WellDone
                  finishedOn={puzzle.finishedOn}
                  tray={table.layout.tray.frame}
                  onReplay={onReplay}
                />
              )}
            </Table>
          )}
        </View>
        {!hasToolsAbove && tools}
      </SafeAreaView>
      {game.isJustFinished && <Confetti />}
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: {
    flex: 1,
    backgroundColor: colors.accentSoft,
    // A resting palm must not zoom the page, nor a piece carried past the edge scroll it.
    ...Platform.select({ web: { touchAction: "none", userSelect: "none", overflow: "clip" } }),
  },
  page: { flex: 1, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  roomy: { gap: space.lg, paddingHorizontal: space.xxl, paddingVertical: space.xxl },
  table: { flex: 1, zIndex: 1 },
}));
