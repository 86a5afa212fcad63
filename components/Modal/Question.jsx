import { useTranslation } from "react-i18next";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import Label from "../common/Label";
import Overlay from "./Overlay";

/** A dialog with Cancel and one action. One that holds a field ignores taps outside it. */
export default function Question({ title, message, action, onAction, onCancel, children }) {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <Button kind="quiet" label={t("common.cancel")} onPress={onCancel} />
      <Button label={action} onPress={onAction} />
    </ButtonRow>
  );
  return (
    <Overlay
      kind="dialog"
      title={title}
      onDismiss={onCancel}
      holdsTyping={Boolean(children)}
      footer={footer}
    >
      {message && (
        <Label centered color="softText">
          {message}
        </Label>
      )}
      {children}
    </Overlay>
  );
}
