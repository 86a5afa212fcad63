import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import { createUri, releaseUri } from "../../platform/fileUris";
import Icon from "../common/Icon";
import Label from "../common/Label";
import themed from "../common/themed";
import Media from "../media/Media";

export default function IncomingPreview({ incoming, mediaType, url }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useMemo(() => incoming.file && createUri(incoming.file), [incoming.file]);
  useEffect(() => () => releaseUri(uri), [uri]);
  return (
    <View testID="incoming-preview" style={[styles.frame, url ? styles.link : styles.media]}>
      {url ? (
        <>
          <Icon name="link-variant" color="softText" />
          {Boolean(incoming.title) && (
            <Label kind="strong" centered numberOfLines={2}>
              {incoming.title}
            </Label>
          )}
          <Label kind="small" centered numberOfLines={3} style={styles.address}>
            {url}
          </Label>
        </>
      ) : (
        <Media
          uri={uri}
          mediaType={mediaType}
          description={t(`type.${mediaType}`)}
          style={styles.fill}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { overflow: "hidden", borderRadius: RADIUS.sheet, backgroundColor: colors.chip },
    media: { height: 210 },
    link: { alignItems: "center", gap: 6, padding: 18 },
    address: { maxWidth: "100%" },
    fill: { width: "100%", height: "100%" }
  })
);
