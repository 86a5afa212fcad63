import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCollectionsQuery } from "../../store/queries";
import Button from "../common/Button";
import Chip from "../common/Chip";
import Field from "../common/Field";
import useNameField from "./useNameField";

// The field is inline because iOS shows one modal at a time, and the chooser sits in a sheet.
function NewCollection({ onNamed }) {
  const { t } = useTranslation();
  const field = useNameField({ onNamed });
  return (
    <>
      <Field {...field} />
      <Button kind="quiet" label={t("collections.create")} onPress={field.onSubmitEditing} />
    </>
  );
}

export default function CollectionChooser({ chosenIds, onChoose }) {
  const { t } = useTranslation();
  const { data: collections = [] } = useCollectionsQuery();
  const [isNaming, setIsNaming] = useState(false);

  function chooseNew(collection) {
    setIsNaming(false);
    onChoose(collection);
  }

  return (
    <>
      <View style={styles.chips}>
        {collections.map((collection) => (
          <Chip
            key={collection.id}
            label={collection.name}
            isChosen={chosenIds.includes(collection.id)}
            onPress={() => onChoose(collection)}
          />
        ))}
        {!isNaming && (
          <Chip icon="plus" label={t("collections.new")} onPress={() => setIsNaming(true)} />
        )}
      </View>
      {isNaming && <NewCollection onNamed={chooseNew} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 }
});
