import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { openSystemSettings } from "../../platform/host";
import { setPhotoAccessDenied } from "../../store/saving";
import Question from "../Modal/Question";

export default function PhotoAccessQuestion() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isDenied = useSelector((state) => state.saving.isPhotoAccessDenied);
  const close = () => dispatch(setPhotoAccessDenied(false));
  if (!isDenied) return null;
  return (
    <Question
      title={t("library.permissionTitle")}
      message={t("library.permission")}
      action={t("library.openSettings")}
      onCancel={close}
      onAction={() => {
        close();
        openSystemSettings();
      }}
    />
  );
}
