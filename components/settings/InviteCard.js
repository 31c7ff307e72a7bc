import { useMutation } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { themedStyles } from "../../context/ThemeContext";
import { fonts, radius, space } from "../../design";
import { useInvite } from "../../hooks/settings/useParents";
import { useLayout } from "../../hooks/useLayout";
import { useMoments } from "../../hooks/useMoments";
import { passOn } from "../../services/passOn";
import { showToast } from "../../services/toast";
import { RequestFailure } from "../account";
import { Banner, Button, Card, Column, EmojiTile, Words } from "../ui";

export function InviteCard() {
  const { t } = useTranslation("settings", { keyPrefix: "invite" });
  const { data: invite, error, isPending, mutate } = useInvite();
  return (
    <Card padding="xl" gap="lg">
      <Column gap="sm" align="center">
        <EmojiTile round emoji="💌" size={64} tone="coin" />
        <Words variant="step" heading={2} center>
          {t("title")}
        </Words>
        <Words tone="muted" center>
          {t(invite ? "howToUse" : "message")}
        </Words>
      </Column>
      <RequestFailure error={error} />
      {invite ? (
        <Invite {...invite} />
      ) : (
        <Button large label={t("make")} busy={isPending} onPress={() => mutate()} />
      )}
    </Card>
  );
}

function Invite({ code, expiresAt }) {
  const { t } = useTranslation("settings", { keyPrefix: "invite" });
  const styles = useStyles();
  const { moment } = useMoments();
  const { isLargeText } = useLayout();
  const isCopy = passOn?.way === "copy";
  const passing = useMutation({
    mutationFn: () => passOn.send(isCopy ? code : t("letter", { code })),
    onSuccess: () => isCopy && showToast({ message: t("copied") }),
  });

  return (
    <>
      <Column role="status" gap="xs" style={styles.ticket}>
        <Words
          selectable
          variant={isLargeText ? "section" : "title"}
          center
          testID="invite-code"
          style={!isLargeText && styles.code}
        >
          {code}
        </Words>
        <Words variant="note" tone="coin" center>
          {t("expiry", { moment: moment(expiresAt) })}
        </Words>
      </Column>
      {passing.isError && <Banner tone="danger" icon={CircleAlert} message={t("notPassedOn")} />}
      {passOn && (
        <Button
          large
          icon={isCopy ? Copy : Share}
          label={t(passOn.way)}
          onPress={() => passing.mutate()}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  ticket: {
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.gold,
    backgroundColor: colors.coinSoft,
  },
  code: { fontFamily: fonts.bold, letterSpacing: 3 },
}));
