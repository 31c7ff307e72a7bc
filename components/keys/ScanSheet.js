import { useQuery } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { keyCode } from "../../domain/schemas/diary";
import { useLayout } from "../../hooks/useLayout";
import { openScanner } from "../../services/scanner";
import { PermissionNotice } from "../permissions";
import { Banner, Button, LiveWords, Loading, Sheet } from "../ui";

const QR_ONLY = { barcodeTypes: ["qr"] };

export function ScanSheet({ onScan, onClose }) {
  const { t } = useTranslation("diary");
  return (
    <Sheet title={t("unlock.scan")} onClose={onClose}>
      <Viewfinder onScan={onScan} />
      <Button variant="quiet" label={t("scan.typeInstead")} onPress={onClose} />
    </Sheet>
  );
}

function Viewfinder({ onScan }) {
  const { t } = useTranslation("diary");
  const styles = useStyles();
  const { isShort } = useLayout();
  const hasScanned = useRef(false);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const { data: scanner, isError } = useQuery({
    queryKey: ["scanner"],
    queryFn: openScanner,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  // The camera reports a code many times a second, and it can be claimed only once.
  function read({ data }) {
    const { data: code } = keyCode.safeParse(data);
    setSawOtherCode(!code);
    if (!code || hasScanned.current) return;
    hasScanned.current = true;
    onScan(code);
  }

  if (isError || hasFailed) return <Banner tone="danger" message={t("scan.failed")} />;
  if (!scanner) return <Loading />;
  if (!scanner.isAllowed) return <PermissionNotice message={t("scan.permission")} />;
  return (
    <>
      <View style={[styles.window, { height: isShort ? 160 : 280 }]}>
        <scanner.CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.target} />
      </View>
      <LiveWords tone="muted" center>
        {t(sawOtherCode ? "scan.otherCode" : "scan.aim")}
      </LiveWords>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  window: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.xl,
    backgroundColor: colors.sunken,
    overflow: "hidden",
  },
  target: {
    height: "72%",
    aspectRatio: 1,
    borderRadius: radius.xl,
    borderWidth: 4,
    borderColor: colors.gold,
  },
}));
