import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { retag } from "../../store/items";
import { copyItem } from "../../store/sending";
import AddToCollectionSheet from "../collections/AddToCollectionSheet";
import Icon from "../common/Icon";
import Label from "../common/Label";
import { goBack } from "../common/navigation";
import Touchable from "../common/Touchable";
import DeleteItemsQuestion from "./DeleteItemsQuestion";

export default function ItemActions({ item }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(null);
  const stopAsking = () => setAsking(null);
  const actions = [
    ["content-copy", "item.copy", () => dispatch(copyItem(item))],
    ["folder-plus-outline", "item.addToCollection", () => setAsking("collection")],
    ["refresh", "item.retag", () => dispatch(retag([item.id]))],
    ["trash-can-outline", "common.delete", () => setAsking("delete")]
  ];
  return (
    <View style={styles.row}>
      {actions.map(([icon, key, onPress]) => (
        <Touchable key={key} onPress={onPress} style={styles.action}>
          <Icon name={icon} color="softText" />
          <Label kind="caption" color="softText" centered>
            {t(key)}
          </Label>
        </Touchable>
      ))}
      {asking === "collection" && (
        <AddToCollectionSheet
          ids={[item.id]}
          memberOf={item.collections.map(({ id }) => id)}
          onDone={stopAsking}
          onCancel={stopAsking}
        />
      )}
      {asking === "delete" && (
        <DeleteItemsQuestion ids={[item.id]} onDone={goBack} onCancel={stopAsking} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    alignItems: "center",
    justifyContent: "flex-start",
    gap: 2
  }
});
