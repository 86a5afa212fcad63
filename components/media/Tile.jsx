import { memo, useLayoutEffect, useRef } from "react";
import { ActivityIndicator, View } from "react-native";
import { useDispatch } from "react-redux";
import { MEDIA_TYPE_ICONS } from "../../constants/mediaTypes.js";
import { openItem, sendFromGrid } from "../../store/browsing";
import { toggleSelected } from "../../store/selection";
import Icon from "../common/Icon";
import Label from "../common/Label";
import { useColors } from "../common/themed";
import Touchable from "../common/Touchable";
import MatchReason from "./MatchReason";
import Thumbnail from "./Thumbnail";
import useTileStyles from "./useTileStyles";

const SPOKEN_LENGTH = 80;
const BANNER_RATIO = 2;

// Reads its item only when pressed, so that it is not redrawn when the tile shows another.
const SendButton = memo(function SendButton({ itemRef, label, styles }) {
  const dispatch = useDispatch();
  return (
    <Touchable
      testID="tile-send"
      aria-label={label}
      style={styles.send}
      onPress={() => dispatch(sendFromGrid(itemRef.current))}
    >
      <View style={[styles.dot, styles.sendDot]}>
        <Icon name="send" size={13} color="onScrim" />
      </View>
    </Touchable>
  );
});

/** Every result redraws a screenful of these, so it has no wrapper and no subscription. */
function Tile({ item, size, column, spoken, isSelecting, isSelected, testID = "item-tile" }) {
  const styles = useTileStyles(size, column);
  const { onScrim } = useColors();
  const dispatch = useDispatch();
  const words = (item.linkTitle ?? item.extractedText ?? item.sourceApp)?.slice(0, SPOKEN_LENGTH);
  // Cropped to a square, a wide strip of text could not be read.
  const isBanner = item.width > BANNER_RATIO * item.height;
  const toggle = () => dispatch(toggleSelected(item.id));
  const itemRef = useRef(item);
  useLayoutEffect(() => {
    itemRef.current = item;
  }, [item]);

  return (
    <>
      <Touchable
        testID={testID}
        aria-label={[spoken.type[item.mediaType], words].filter(Boolean).join(": ")}
        {...(isSelecting && { role: "checkbox", "aria-checked": isSelected })}
        onPress={isSelecting ? toggle : () => dispatch(openItem(item))}
        onLongPress={toggle}
        style={styles.tile}
      >
        <Thumbnail path={item.thumbPath} fit={isBanner ? "contain" : "cover"}>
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
              aria-label={spoken.tagging}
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
            <View style={[styles.dot, styles.tick]}>
              <Icon name="check" size={17} color="onPrimary" />
            </View>
          </View>
        )}
      </Touchable>
      {!isSelecting && <SendButton itemRef={itemRef} label={spoken.send} styles={styles} />}
      {item.reasons && <MatchReason reasons={item.reasons} styles={styles} spoken={spoken} />}
    </>
  );
}

export default memo(Tile);
