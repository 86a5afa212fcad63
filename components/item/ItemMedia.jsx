import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { GUTTER, MAX_PAGE_WIDTH, RADIUS } from "../../constants/theme.js";
import useFileUri from "../../store/useFileUri";
import themed from "../common/themed";
import Media from "../media/Media";

const SHARE_OF_SCREEN = 0.5;
// Shrunk to fit, a picture taller than this many widths could not be read, so it scrolls.
const SCROLLS_FROM = 1.9;

export default function ItemMedia({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const screen = useWindowDimensions();
  const path = item.localPath ?? item.thumbPath;
  const uri = useFileUri(path);
  if (!path) return null;

  const width = Math.min(screen.width, MAX_PAGE_WIDTH) - 2 * GUTTER.list;
  const fullHeight = item.width ? (width * item.height) / item.width : width;
  const frameHeight = Math.min(fullHeight, screen.height * SHARE_OF_SCREEN);
  const scrolls = item.mediaType !== "video" && fullHeight > SCROLLS_FROM * width;
  return (
    <ScrollView
      testID="item-media"
      nestedScrollEnabled
      scrollEnabled={scrolls}
      tabIndex={scrolls ? 0 : undefined}
      style={[
        styles.frame,
        { height: frameHeight },
        item.backdrop && { backgroundColor: item.backdrop }
      ]}
    >
      <Media
        uri={uri}
        mediaType={item.mediaType}
        description={t(`type.${item.mediaType}`)}
        style={{ width: "100%", height: scrolls ? fullHeight : frameHeight }}
      />
    </ScrollView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    frame: { flexGrow: 0, borderRadius: RADIUS.sheet, backgroundColor: colors.chip }
  })
);
