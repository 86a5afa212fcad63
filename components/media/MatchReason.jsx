import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Icon from "../common/Icon";
import Label from "../common/Label";

export const REASON_HEIGHT = 24;

const FIELD_ICONS = { tag: "tag-outline", text: "format-quote-close", title: "link-variant" };

/** Under a result: the words of the item that the query reached. */
export default function MatchReason({ reasons }) {
  const { t } = useTranslation();
  if (!reasons.length) return null;
  const { field } = reasons[0];
  const words = [...new Set(reasons.map((reason) => reason.matched))].join(
    field === "tag" ? ", " : " "
  );
  return (
    <View
      accessible
      role="note"
      aria-label={t(`search.matched.${field}`, { words })}
      testID="match-reason"
      style={styles.line}
    >
      <Icon name={FIELD_ICONS[field]} size={13} color="softText" />
      <Label
        kind="caption"
        color="softText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {words}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: REASON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 4
  },
  words: { flexShrink: 1 }
});
