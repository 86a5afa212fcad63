import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { deleteItems } from "../../store/items";
import Question from "../Modal/Question";

export default function DeleteItemsQuestion({ ids, onDone, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Question
      title={t("item.deleteTitle", { count: ids.length })}
      message={t("item.deleteMessage")}
      action={t("common.delete")}
      onCancel={onCancel}
      onAction={() => {
        dispatch(deleteItems(ids));
        onDone();
      }}
    />
  );
}
