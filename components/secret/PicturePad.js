import Delete from "lucide-react-native/icons/delete";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SECRET_CHOICES } from "../../constants/diary";
import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { SECRET_PICTURES } from "../../domain/limits";
import { useLayout } from "../../hooks/useLayout";
import { emojiName } from "../../utils/emoji";
import { ChunkyCard, Column, Emoji, RoundButton, Row } from "../ui";

const COLUMNS = 3;

/** Collects three pictures, hands them to `onEnter` and starts over. `masked` hides those chosen. */
export function PicturePad({ header, masked, disabled, onEnter }) {
  const { t } = useTranslation("diary");
  const styles = useStyles();
  const { isRoomy, isShort, isNarrow } = useLayout();
  const [chosen, setChosen] = useState([]);
  const Frame = isShort ? Row : Column;
  const phoneSize = isShort || isNarrow ? 64 : 92;
  const size = isRoomy ? 116 : phoneSize;

  function add(picture) {
    const pictures = [...chosen, picture];
    setChosen(pictures.length < SECRET_PICTURES ? pictures : []);
    if (pictures.length === SECRET_PICTURES) onEnter(pictures);
  }

  return (
    <Frame gap="lg" align="center" justify="center">
      <Column align="center" gap="sm" grow={isShort}>
        {header}
        <Row gap="none" style={!isShort && styles.balanced}>
          <Slots chosen={chosen} masked={masked} />
          <RoundButton
            repeatable
            size="child"
            tone="plain"
            icon={Delete}
            label={t("secret.erase")}
            disabled={chosen.length === 0}
            onPress={() => setChosen(chosen.slice(0, -1))}
          />
        </Row>
      </Column>
      <Row wrap style={[{ width: (size + space.md) * COLUMNS - space.md }, disabled && styles.off]}>
        {SECRET_CHOICES.map((picture) => (
          <ChunkyCard
            key={picture}
            repeatable
            padding="none"
            label={emojiName(picture)}
            disabled={disabled}
            onPress={() => add(picture)}
            style={[styles.centred, { width: size, height: size, borderRadius: size * 0.3 }]}
          >
            <Emoji emoji={picture} size={size * 0.6} />
          </ChunkyCard>
        ))}
      </Row>
    </Frame>
  );
}

function Slots({ chosen, masked }) {
  const { t } = useTranslation("diary");
  const styles = useStyles();
  return (
    <Row accessible gap="sm" role="img" aria-label={t("secret.chosen", { count: chosen.length })}>
      {Array.from({ length: SECRET_PICTURES }, (_, index) => (
        <View key={index} style={[styles.centred, styles.slot, chosen[index] && styles.filled]}>
          {chosen[index] && <Emoji emoji={masked ? "✨" : chosen[index]} size={28} />}
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: { alignItems: "center", justifyContent: "center" },
  balanced: { paddingStart: sizes.childTarget },
  slot: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  filled: { borderStyle: "solid", borderColor: colors.accent, backgroundColor: colors.accentSoft },
  off: { opacity: 0.35 },
}));
