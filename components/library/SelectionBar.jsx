import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { removeFromCollection } from "../../store/collections";
import { retag } from "../../store/items";
import { clearSelection } from "../../store/selection";
import AddToCollectionSheet from "../collections/AddToCollectionSheet";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import themed from "../common/themed";
import useBackToUndo from "../common/useBackToUndo";
import DeleteItemsQuestion from "../item/DeleteItemsQuestion";

/** Acts on the items chosen by a long press. Leaving the screen ends the selection. */
export default function SelectionBar({ collectionId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const ids = useSelector((state) => state.selection);
  const [asking, setAsking] = useState(null);
  const finish = useCallback(() => {
    setAsking(null);
    dispatch(clearSelection());
  }, [dispatch]);

  useFocusEffect(useCallback(() => finish, [finish]));
  useBackToUndo(ids.length > 0, finish);
  if (!ids.length) return null;

  const act = (action) => () => {
    dispatch(action);
    finish();
  };
  const answer = { ids, onDone: finish, onCancel: () => setAsking(null) };
  return (
    <View role="toolbar" style={styles.bar}>
      <IconButton icon="close" label={t("common.cancel")} onPress={finish} />
      <Label kind="chip" style={styles.count}>
        {t("selection.count", { number: ids.length })}
      </Label>
      {collectionId ? (
        <IconButton
          icon="folder-remove-outline"
          label={t("collections.removeItems")}
          onPress={act(removeFromCollection(collectionId, ids))}
        />
      ) : (
        <IconButton
          icon="folder-plus-outline"
          label={t("item.addToCollection")}
          onPress={() => setAsking("collection")}
        />
      )}
      <IconButton icon="refresh" label={t("item.retag")} onPress={act(retag(ids))} />
      <IconButton
        icon="trash-can-outline"
        label={t("common.delete")}
        onPress={() => setAsking("delete")}
      />
      {asking === "collection" && <AddToCollectionSheet {...answer} />}
      {asking === "delete" && <DeleteItemsQuestion {...answer} />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      alignItems: "center",
      paddingHorizontal: 10,
      paddingVertical: 6,
      backgroundColor: colors.chip
    },
    count: { flex: 1 }
  })
);
