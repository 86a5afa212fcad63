import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TOUCH_TARGET } from "../../constants/theme.js";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import { goBack } from "../common/navigation";

export default function TitleBar({ title, canGoBack = true, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { marginTop: useSafeAreaInsets().top }]}>
      <View style={styles.side}>
        {canGoBack && (
          <IconButton icon="chevron-left" size={32} label={t("common.back")} onPress={goBack} />
        )}
      </View>
      <Label kind="heading" centered numberOfLines={2} style={styles.title}>
        {title}
      </Label>
      <View style={styles.side}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingVertical: 8, paddingHorizontal: 10 },
  side: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  title: { flex: 1 }
});
