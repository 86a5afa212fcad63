import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectIsPremium } from "../../store/premium";
import Button from "../common/Button";
import Label from "../common/Label";
import { useColors } from "../common/themed";

function statusOf({ tagStatus, modelTier, tags }, isPremium) {
  if (tagStatus === "tagged") return tags.length ? null : "noTags";
  if (tagStatus !== "limited") return tagStatus;
  if (!modelTier) return "quota";
  return isPremium ? "retagForMore" : "upgrade";
}

export default function TaggingStatus({ item }) {
  const { t } = useTranslation();
  const { accent } = useColors();
  const status = statusOf(item, useSelector(selectIsPremium));
  if (!status) return null;
  if (status === "upgrade") {
    return (
      <Button
        kind="link"
        icon="creation"
        label={t("status.upgrade")}
        onPress={() => router.navigate("/paywall")}
        style={styles.hint}
      />
    );
  }
  return (
    <View role="status" style={styles.line}>
      {(status === "pending" || status === "tagging") && (
        <ActivityIndicator aria-label={t("status.tagging")} color={accent} />
      )}
      <Label kind="small" color={status === "failed" ? "danger" : "softText"} style={styles.text}>
        {t(`status.${status}`)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: "flex-start", paddingHorizontal: 0 },
  line: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 6 },
  text: { flex: 1 }
});
