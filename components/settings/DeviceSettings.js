import { router } from "expo-router";
import Moon from "lucide-react-native/icons/moon";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Vibrate from "lucide-react-native/icons/vibrate";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePreference } from "../../context/DeviceContext";
import { space } from "../../design";
import { useSyncStatus } from "../../hooks/settings/useSyncStatus";
import { Column, ListGroup, ListRow, Pill, SectionHeading, Segments, Toggle } from "../ui";

const APPEARANCES = { system: SunMoon, light: Sun, dark: Moon };

export function DeviceSettings() {
  const { t } = useTranslation("settings");
  return (
    <Column gap="sm">
      <SectionHeading title={t("device.title")} />
      <ListGroup>
        <Appearance />
        <PreferenceToggle name="sound" icon={Volume2} />
        <PreferenceToggle name="haptics" icon={Vibrate} />
        <PreferenceToggle name="isParentsOwn" icon={Smartphone} hint={t("device.ownHint")} />
        <SyncRow />
      </ListGroup>
    </Column>
  );
}

function Appearance() {
  const { t } = useTranslation("settings");
  const [appearance, setAppearance] = usePreference("appearance");
  const options = Object.entries(APPEARANCES).map(([value, icon]) => ({
    value,
    icon,
    label: t(`appearance.${value}`),
  }));
  return (
    <Segments
      label={t("appearance.title")}
      options={options}
      value={appearance}
      onChange={setAppearance}
      style={styles.appearance}
    />
  );
}

function PreferenceToggle({ name, ...rest }) {
  const { t } = useTranslation("settings");
  const [value, save] = usePreference(name);
  return <Toggle label={t(`device.${name}`)} value={value} onChange={save} {...rest} />;
}

function SyncRow() {
  const { t } = useTranslation("settings");
  const { summary, refused } = useSyncStatus();
  const count = refused.length;
  return (
    <ListRow
      chevron
      icon={RefreshCw}
      title={t("sync.title")}
      subtitle={summary}
      trailing={count > 0 && <Pill tone="coin" label={t("sync.refusedCount", { count })} />}
      onPress={() => router.push("/parent/settings/sync")}
    />
  );
}

const styles = StyleSheet.create({ appearance: { marginVertical: space.lg } });
