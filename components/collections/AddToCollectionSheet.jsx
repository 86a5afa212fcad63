import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { addToCollection, removeFromCollection } from "../../store/collections";
import Button from "../common/Button";
import Overlay from "../Modal/Overlay";
import CollectionChooser from "./CollectionChooser";

/** Choosing one of `memberOf` takes the items out of it again. */
export default function AddToCollectionSheet({ ids, memberOf = [], onDone, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function choose(collection) {
    dispatch(
      memberOf.includes(collection.id)
        ? removeFromCollection(collection.id, ids)
        : addToCollection(collection, ids)
    );
    onDone();
  }

  const footer = <Button kind="quiet" label={t("common.cancel")} onPress={onCancel} />;
  return (
    <Overlay kind="sheet" title={t("item.addToCollection")} onDismiss={onCancel} footer={footer}>
      <CollectionChooser chosenIds={memberOf} onChoose={choose} />
    </Overlay>
  );
}
