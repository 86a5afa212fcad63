import { memo, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { MEDIA_TYPE_ICONS } from "../../constants/mediaTypes.js";
import { RADIUS, TOUCH_TARGET } from "../../constants/theme.js";
import { openItem, sendFromGrid } from "../../store/browsing";
import { selectIsSelected, selectIsSelecting, toggleSelected } from "../../store/selection";
import Icon from "../common/Icon";
import Label from "../common/Label";
import themed, { useColors } from "../common/themed";
import Touchable from "../common/Touchable";
import MatchReason from "./MatchReason";
import Thumbnail from "./Thumbnail";

const SPOKEN_LENGTH = 80;
const BANNER_RATIO = 2;
const INSET = 5;
// Keeps the Send target off the middle of a small tile.
const SEND_OVERHANG = 4;

// Reads its item only when pressed, so that it is not redrawn when the tile shows another.
const SendButton = memo(function SendButton({ itemRef, size }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <Touchable
      testID="tile-send"
      aria-label={t("item.send")}
      style={[styles.send, { top: size - TOUCH_TARGET + SEND_OVERHANG }]}
      onPress={() => dispatch(sendFromGrid(itemRef.current))}
    >
      <View style={[styles.dot, styles.sendDot]}>
        <Icon name="send" size={13} color="onScrim" />
      </View>
    </Touchable>
  );
});

function Tile({ item, size, testID = "item-tile" }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onScrim } = useColors();
  const dispatch = useDispatch();
  const isSelecting = useSelector(selectIsSelecting);
  const isSelected = useSelector(selectIsSelected(item.id));
  const words = (item.linkTitle ?? item.extractedText ?? item.sourceApp)?.slice(0, SPOKEN_LENGTH);
  // Cropped to a square, a wide strip of text could not be read.
  const isBanner = item.width > BANNER_RATIO * item.height;
  const toggle = () => dispatch(toggleSelected(item.id));
  const itemRef = useRef(item);
  useLayoutEffect(() => {
    itemRef.current = item;
  }, [item]);

  return (
    <View style={{ width: size }}>
      <Touchable
        testID={testID}
        aria-label={[t(`type.${item.mediaType}`), words].filter(Boolean).join(": ")}
        {...(isSelecting && { role: "checkbox", "aria-checked": isSelected })}
        onPress={isSelecting ? toggle : () => dispatch(openItem(item))}
        onLongPress={toggle}
      >
        <Thumbnail
          path={item.thumbPath}
          size={size}
          radius={RADIUS.tile}
          fit={isBanner ? "contain" : "cover"}
        >
          <Label kind="caption" centered numberOfLines={2} style={styles.words}>
            {words}
          </Label>
        </Thumbnail>
        {item.mediaType !== "image" && (
          <View testID={`badge-${item.mediaType}`} style={[styles.dot, styles.topStart]}>
            <Icon name={MEDIA_TYPE_ICONS[item.mediaType]} size={17} color="onScrim" />
          </View>
        )}
        {(item.tagStatus === "pending" || item.tagStatus === "tagging") && (
          <View style={[styles.dot, styles.topEnd]}>
            <ActivityIndicator
              testID="tagging-spinner"
              aria-label={t("status.tagging")}
              color={onScrim}
              style={styles.spinner}
            />
          </View>
        )}
        {item.tagStatus === "failed" && (
          <View testID="badge-failed" style={[styles.dot, styles.topEnd]}>
            <Icon name="tag-off-outline" size={15} color="onScrim" />
          </View>
        )}
        {isSelected && (
          <View style={styles.ring}>
            <View style={[styles.dot, styles.bottomEnd, styles.tick]}>
              <Icon name="check" size={17} color="onPrimary" />
            </View>
          </View>
        )}
      </Touchable>
      {!isSelecting && <SendButton itemRef={itemRef} size={size} />}
      {item.reasons && <MatchReason reasons={item.reasons} />}
    </View>
  );
}

export default memo(Tile);

const useStyles = themed((colors) =>
  StyleSheet.create({
    words: { paddingHorizontal: 6 },
    dot: {
      position: "absolute",
      width: 26,
      height: 26,
      borderRadius: 13,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: colors.scrim
    },
    topStart: { top: INSET, start: INSET },
    topEnd: { top: INSET, end: INSET },
    bottomEnd: { bottom: INSET, end: INSET },
    spinner: { transform: [{ scale: 0.75 }] },
    ring: {
      position: "absolute",
      inset: 0,
      borderWidth: 4,
      borderColor: colors.accent,
      borderRadius: RADIUS.tile
    },
    tick: { backgroundColor: colors.primary },
    send: { position: "absolute", end: -SEND_OVERHANG },
    sendDot: { bottom: INSET + SEND_OVERHANG, end: INSET + SEND_OVERHANG }
  })
);
