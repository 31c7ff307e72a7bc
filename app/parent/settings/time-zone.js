import { useTranslation } from "react-i18next";

import { TextField } from "../../../components/fields";
import { ChoiceList, SettingsPage } from "../../../components/settings";
import { Blank, Words } from "../../../components/ui";
import { useTimeZoneChoice } from "../../../hooks/settings/useTimeZoneChoice";

export default function TimeZoneScreen() {
  const { t } = useTranslation("settings", { keyPrefix: "timeZone" });
  const { query, setQuery, zones, chosen, choose } = useTimeZoneChoice();
  return (
    <SettingsPage title={t("title")}>
      <Words tone="muted">{t("message")}</Words>
      <TextField
        label={t("search")}
        value={query}
        onChange={setQuery}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {zones.length > 0 ? (
        <ChoiceList label={t("title")} options={zones} value={chosen} onChange={choose} />
      ) : (
        <Blank compact pose="thinking" title={t("noMatch")} message={t("noMatchHint")} />
      )}
    </SettingsPage>
  );
}
