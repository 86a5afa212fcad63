import { useActionSheet } from "@expo/react-native-action-sheet";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FONTS, GUTTER, RADIUS } from "../../constants/theme.js";
import { fontStyle } from "../../platform/fonts";
import { DEVICE_DIRECTION, directionProps } from "../../platform/layoutDirection";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import themed, { useColors } from "../common/themed";
import Touchable from "../common/Touchable";
import Thumbnail, { thumbnailFrame } from "../media/Thumbnail";

/** Rename and Delete are behind a swipe, and behind the options button for those who cannot swipe. */
export default function CollectionRow({ collection, onRename, onDelete }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { showActionSheetWithOptions } = useActionSheet();
  const swipeable = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const actions = [
    { icon: "pencil-outline", label: t("collections.rename"), run: onRename },
    { icon: "trash-can-outline", label: t("common.delete"), run: onDelete }
  ];

  function showOptions() {
    showActionSheetWithOptions(
      {
        title: collection.name,
        options: [...actions.map(({ label }) => label), t("common.cancel")],
        destructiveButtonIndex: 1,
        cancelButtonIndex: 2,
        destructiveColor: colors.danger,
        useModal: true,
        containerStyle: { ...styles.options, paddingBottom: bottom },
        textStyle: styles.optionText,
        titleTextStyle: styles.optionText
      },
      (index) => actions[index]?.run()
    );
  }

  const renderActions = () => (
    <View aria-hidden={!isSwiped} style={styles.actions}>
      {actions.map(({ run, ...button }) => (
        <IconButton
          key={button.icon}
          {...button}
          tabIndex={-1}
          color="onPrimary"
          style={styles.action}
          onPress={() => {
            swipeable.current.close();
            run();
          }}
        />
      ))}
    </View>
  );

  // Swipeable measures itself by the device's direction, which the app's language may not share.
  return (
    <View {...directionProps(DEVICE_DIRECTION)}>
      <Swipeable
        ref={swipeable}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <View {...directionProps(i18n.dir())}>
          <View style={styles.row}>
            <Touchable
              testID="collection-row"
              style={styles.album}
              onPress={() =>
                isSwiped ? undefined : router.navigate(`/collection/${collection.id}`)
              }
            >
              <View style={styles.cover}>
                <Thumbnail path={collection.coverThumbPath}>
                  <Icon name="folder-heart-outline" color="softText" />
                </Thumbnail>
              </View>
              <View style={styles.words}>
                <Label kind="strong" numberOfLines={2}>
                  {collection.name}
                </Label>
                <Label kind="small" color="softText">
                  {t("common.items", { count: collection.count })}
                </Label>
              </View>
            </Touchable>
            <IconButton
              icon="dots-vertical"
              color="softText"
              label={t("collections.options", { name: collection.name })}
              onPress={showOptions}
            />
          </View>
        </View>
      </Swipeable>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      paddingVertical: 8,
      paddingStart: GUTTER.list,
      paddingEnd: 10,
      backgroundColor: colors.page
    },
    album: { flex: 1, flexDirection: "row", alignItems: "center", gap: 16 },
    cover: thumbnailFrame(colors, 84, RADIUS.card),
    words: { flex: 1 },
    actions: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 12 },
    action: { width: 56, height: 56, borderRadius: RADIUS.sheet, backgroundColor: colors.primary },
    options: {
      backgroundColor: colors.card,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet
    },
    optionText: { color: colors.text, ...fontStyle(FONTS.regular) }
  })
);
