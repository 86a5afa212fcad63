import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "./Button";
import Label from "./Label";
import themed from "./themed";

export default function Progress({ label, done, total, onCancel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={done}
        aria-valuemin={0}
        aria-valuemax={total}
        style={styles.meter}
      >
        <Label kind="small">
          {total > 1 ? `${label} · ${t("common.progress", { done, total })}` : label}
        </Label>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${total ? (100 * done) / total : 0}%` }]} />
        </View>
      </View>
      {onCancel && <Button kind="link" label={t("common.cancel")} onPress={onCancel} />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 4 },
    meter: { flex: 1, gap: 6 },
    track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: colors.chip },
    fill: { height: "100%", backgroundColor: colors.accent }
  })
);
