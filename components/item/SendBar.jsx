import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { MESSENGER } from "../../constants/messenger.js";
import { GUTTER } from "../../constants/theme.js";
import { quickSendItem, sendItem } from "../../store/sending";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";

export default function SendBar({ item }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <ButtonRow style={styles.bar}>
      <Button
        kind="quiet"
        icon={MESSENGER.icon}
        label={t("item.quickSend")}
        accessibilityHint={MESSENGER.name}
        onPress={() => dispatch(quickSendItem(item))}
      />
      <Button icon="send" label={t("item.send")} onPress={() => dispatch(sendItem(item))} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: GUTTER.list, paddingVertical: 10 } });
