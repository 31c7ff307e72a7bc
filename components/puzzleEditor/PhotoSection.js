import Camera from "lucide-react-native/icons/camera";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Images from "lucide-react-native/icons/images";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { cutPuzzle } from "../../domain/jigsaw/cut";
import { useLayout } from "../../hooks/useLayout";
import { Cropper } from "../dragging";
import { CutLines } from "../jigsaw";
import { PermissionNotice } from "../permissions";
import { PhotoTile } from "../photo";
import { Banner, Button, Column, Emoji, Row, Words } from "../ui";
import { CropControls } from "./CropControls";

// Leaves some page to scroll by, since a finger on the photo moves the photo.
const HEIGHT_SHARE = 0.64;
const LARGEST = 540;

export function PhotoSection({ editor: { id, control, draft, uri, needsPhoto } }) {
  const { t } = useTranslation("puzzles");
  const styles = useStyles();
  const pieces = useWatch({ control, name: "pieces" });
  const cut = useMemo(() => cutPuzzle(id, pieces), [id, pieces]);
  const [width, setWidth] = useState(0);
  const { height, isRoomy } = useLayout();
  const size = Math.floor(Math.min(width, LARGEST, height * HEIGHT_SHARE));
  const { photo, crop, setCrop, problem, source } = draft;

  return (
    <Column onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {problem === "denied" && <PermissionNotice message={t(`permission.${source}`)} />}
      {problem && problem !== "denied" && (
        <Banner tone="danger" icon={CircleAlert} message={t(`editor.problem.${problem}`)} />
      )}
      {photo && size > 0 && (
        <>
          <Cropper
            key={photo.uri}
            {...{ photo, crop, cut, width }}
            height={size}
            onChange={setCrop}
          />
          <CropControls photo={photo} crop={crop} onChange={setCrop} />
          <Sources draft={draft} />
        </>
      )}
      {needsPhoto && !photo && (
        <Column
          align="center"
          justify="center"
          style={[styles.invitation, isRoomy && { minHeight: size }]}
        >
          <Emoji emoji="🖼️" size={isRoomy ? 128 : 72} />
          <Words variant="step" center>
            {t("editor.invitation")}
          </Words>
          <Words tone="muted" center>
            {t("editor.advice")}
          </Words>
          <Sources draft={draft} />
        </Column>
      )}
      {!needsPhoto && size > 0 && (
        <PhotoTile uri={uri} size={size} label={t("editor.preview")} style={styles.preview}>
          {uri && <CutLines cut={cut} size={size} />}
        </PhotoTile>
      )}
    </Column>
  );
}

function Sources({ draft: { photo, pick } }) {
  const { t } = useTranslation("puzzles");
  const styles = useStyles();
  return (
    <Row wrap gap="sm" style={styles.sources}>
      <Button
        grow
        variant={photo ? "quiet" : "primary"}
        icon={Images}
        label={t(photo ? "editor.chooseAnother" : "editor.choose")}
        onPress={() => pick("library")}
      />
      <Button
        grow
        variant="quiet"
        icon={Camera}
        label={t("editor.take")}
        onPress={() => pick("camera")}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  invitation: {
    padding: space.xl,
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: radius.xl,
    borderColor: colors.hairline,
  },
  sources: { alignSelf: "stretch" },
  preview: { alignSelf: "center" },
}));
