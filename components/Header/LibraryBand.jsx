import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import { APP_NAME } from "../../constants/appName.js";
import { GUTTER, RADIUS, TOUCH_TARGET } from "../../constants/theme.js";
import { endSearch } from "../../store/browsing";
import { importFromPhotos } from "../../store/saving";
import { selectIsRunning } from "../../store/tasks";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import Mascot from "../common/Mascot";
import themed from "../common/themed";
import useBackToUndo from "../common/useBackToUndo";
import SearchField from "../library/SearchField";
import SearchHints from "../library/SearchHints";

/** While searching, hints take the wordmark's room, so the grid below never jumps. */
export default function LibraryBand({ offersImport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const isSearching = useSelector((state) => state.browsing.isSearching);
  const isImporting = useSelector(selectIsRunning("import"));

  function stopSearching() {
    Keyboard.dismiss();
    dispatch(endSearch());
  }
  useBackToUndo(isSearching, stopSearching);

  const importButton = offersImport && (
    <IconButton
      icon="image-plus-outline"
      label={t("library.import")}
      disabled={isImporting}
      onPress={() => dispatch(importFromPhotos())}
    />
  );

  return (
    <View style={[styles.band, { paddingTop: useSafeAreaInsets().top + 10 }]}>
      {!isSearching && (
        <View style={[styles.row, styles.brand]}>
          <Mascot size={38} />
          <Label
            kind="wordmark"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.wordmark}
          >
            {APP_NAME}
          </Label>
          {importButton}
        </View>
      )}
      <View style={[styles.row, isSearching && styles.withButtons]}>
        {isSearching && (
          <IconButton
            icon="chevron-left"
            size={32}
            label={t("common.back")}
            onPress={stopSearching}
          />
        )}
        <SearchField />
        {isSearching && (importButton || <View style={styles.gutter} />)}
      </View>
      {isSearching && <SearchHints />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    band: {
      gap: 6,
      paddingBottom: 12,
      borderBottomLeftRadius: RADIUS.sheet,
      borderBottomRightRadius: RADIUS.sheet,
      backgroundColor: colors.band
    },
    row: {
      flexDirection: "row",
      alignItems: "center",
      minHeight: TOUCH_TARGET,
      paddingHorizontal: GUTTER.list
    },
    brand: { gap: 8, paddingEnd: 10 },
    withButtons: { paddingHorizontal: 6 },
    gutter: { width: 14 },
    wordmark: { flex: 1 }
  })
);
