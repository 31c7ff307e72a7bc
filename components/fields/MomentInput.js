import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { formatDay, formatTime } from "../../utils/format";
import { Button, Column, Sheet, Touchable, Words } from "../ui";
import { useInputStyles } from "./InputBox";

// The system's pickers work in local Dates. Times borrow a day on which no clocks changed.
const MODES = {
  time: {
    pattern: "HH:mm",
    toDate: (time) => parseISO(`2023-01-15T${time}`),
    show: formatTime,
    display: "spinner",
  },
  date: {
    pattern: "yyyy-MM-dd",
    toDate: (day) => parseISO(`${day}T12:00`),
    show: (day) => formatDay(day, "dated"),
    display: "inline",
  },
};

export function MomentInput({ mode, label, value, onChange, min, max, suggested }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();
  const [draft, setDraft] = useState(null);
  const { pattern, toDate, show, display } = MODES[mode];
  const shown = value ? show(value) : t("input.notSet");
  const range = {
    mode,
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };

  function choose(date) {
    setDraft(null);
    onChange(lightFormat(date, pattern));
  }

  function open() {
    Keyboard.dismiss();
    const start = value || suggested ? toDate(value || suggested) : new Date();
    if (Platform.OS === "ios") setDraft(start);
    else
      DateTimePickerAndroid.open({
        ...range,
        value: start,
        onValueChange: (event, date) => choose(date),
      });
  }

  return (
    <>
      <Touchable
        label={t("input.chosen", { label, value: shown })}
        onPress={open}
        style={styles.control}
      >
        <Words tone={value ? "text" : "muted"}>{shown}</Words>
      </Touchable>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button large label={t("done")} onPress={() => choose(draft)} />}
        >
          <Column align="center">
            <DateTimePicker
              {...range}
              value={draft}
              display={display}
              themeVariant={scheme}
              accentColor={colors.accent}
              onValueChange={(event, date) => setDraft(date)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
