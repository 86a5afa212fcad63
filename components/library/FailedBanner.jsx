import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { retagFailed } from "../../store/items";
import Button from "../common/Button";
import Icon from "../common/Icon";
import Label from "../common/Label";

export default function FailedBanner({ number }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (!number) return null;
  return (
    <View style={styles.row}>
      <Icon name="tag-off-outline" size={18} color="softText" />
      <Label kind="small" color="softText" style={styles.text}>
        {t("library.failed", { number })}
      </Label>
      <Button kind="link" label={t("library.retryAll")} onPress={() => dispatch(retagFailed())} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  text: { flex: 1 }
});
