import Icon from "../common/Icon";
import Label from "../common/Label";

const FIELD_ICONS = { tag: "tag-outline", text: "format-quote-close", title: "link-variant" };

/** Under a result: the words of the item that the query reached. */
export default function MatchReason({ reasons, styles, spoken }) {
  if (!reasons.length) return null;
  const { field } = reasons[0];
  const words = [...new Set(reasons.map((reason) => reason.matched))].join(
    field === "tag" ? ", " : " "
  );
  return (
    <>
      <Icon name={FIELD_ICONS[field]} size={13} color="softText" style={styles.reasonIcon} />
      <Label
        role="note"
        aria-label={spoken.matched(field, words)}
        testID="match-reason"
        kind="caption"
        color="softText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        style={styles.reason}
      >
        {words}
      </Label>
    </>
  );
}
