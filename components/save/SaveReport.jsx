import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Label from "../common/Label";

/** What became of each file of an import or share. */
export default function SaveReport({ summary }) {
  const { t } = useTranslation();
  const { savedIds, duplicateIds, refused, cancelled } = summary;
  const counts = [
    ["save.savedCount", savedIds.length],
    ["save.duplicateCount", duplicateIds.length],
    ["save.refusedCount", refused.length]
  ];
  const headline = [
    ...(cancelled ? [t("save.cancelled")] : []),
    ...counts.filter(([, number]) => number > 0).map(([key, number]) => t(key, { number }))
  ];
  return (
    <View testID="save-report" role="status" style={styles.report}>
      <Label kind="chip">{headline.join(" · ") || t("save.savedCount", { number: 0 })}</Label>
      <ScrollView nestedScrollEnabled tabIndex={refused.length ? 0 : undefined} style={styles.list}>
        {groupByReason(refused, t).map(([reason, names]) => (
          <View key={reason} style={styles.reason}>
            <Label kind="small" color="danger">
              {reason}
            </Label>
            <Label kind="caption" color="softText">
              {names.join(", ")}
            </Label>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function groupByReason(refused, t) {
  const namesByReason = new Map();
  for (const { name, code, details } of refused) {
    const reason = t(`refusal.${code}`, details);
    if (!namesByReason.has(reason)) namesByReason.set(reason, []);
    if (name) namesByReason.get(reason).push(name);
  }
  return [...namesByReason];
}

const styles = StyleSheet.create({
  report: { flexShrink: 1, flexGrow: 1, paddingVertical: 12 },
  list: { maxHeight: 150 },
  reason: { paddingTop: 6 }
});
