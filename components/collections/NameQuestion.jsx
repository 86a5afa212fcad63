import { useTranslation } from "react-i18next";
import Field from "../common/Field";
import Question from "../Modal/Question";
import useNameField from "./useNameField";

export default function NameQuestion({ collection, onClose }) {
  const { t } = useTranslation();
  const field = useNameField({ collection, onNamed: onClose });
  return (
    <Question
      title={t(collection ? "collections.rename" : "collections.new")}
      action={t(collection ? "common.save" : "collections.create")}
      onAction={field.onSubmitEditing}
      onCancel={onClose}
    >
      <Field {...field} />
    </Question>
  );
}
