import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { createCollection, renameCollection } from "../../store/collections";

/** The props of a field that names a new collection, or renames `collection`. */
export default function useNameField({ collection, onNamed }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [name, setName] = useState(collection?.name ?? "");
  const [refusal, setRefusal] = useState(null);

  async function onSubmitEditing() {
    const answer = await dispatch(
      collection ? renameCollection(collection.id, name) : createCollection(name)
    );
    if (answer.refusal) setRefusal(answer.refusal);
    else onNamed(answer.value);
  }

  function onChangeText(typed) {
    setName(typed);
    setRefusal(null);
  }

  return {
    label: t("collections.name"),
    value: name,
    refusal,
    onChangeText,
    onSubmitEditing,
    autoFocus: true,
    enterKeyHint: "done"
  };
}
