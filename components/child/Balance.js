import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, sizes } from "../../design";
import { useArrivingCoins } from "../../hooks/child/useArrivingCoins";
import { useChild } from "../../hooks/useChild";
import { Moving } from "../celebrate";
import { CoinPill, Touchable } from "../ui";
import { CoinFlight } from "./CoinFlight";

/** The child's coins. New ones fly in `from` the side of the screen that has room. */
export function Balance({ from = "left" }) {
  const { t } = useTranslation("child");
  const { id, coinBalance } = useChild();
  const arriving = useArrivingCoins(id);
  const inTheAir = arriving && !arriving.hasLanded ? arriving.amount : 0;
  return (
    <View style={styles.above}>
      <Touchable
        label={t("balance", { count: coinBalance })}
        onPress={() => router.navigate(`/child/${id}/coins`)}
        style={styles.target}
      >
        <Moving move={arriving?.hasLanded && "pop"}>
          <CoinPill size="large" amount={Math.max(0, coinBalance - inTheAir)} />
        </Moving>
      </Touchable>
      {arriving && <CoinFlight amount={arriving.amount} from={from} />}
    </View>
  );
}

const styles = StyleSheet.create({
  above: { zIndex: 1 },
  target: { justifyContent: "center", minHeight: sizes.childTarget, borderRadius: radius.pill },
});
