import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Button from "../../components/common/Button";
import Field from "../../components/common/Field";
import Label from "../../components/common/Label";
import { goToLibrary } from "../../components/common/navigation";
import Screen from "../../components/common/Screen";
import ScrollPage from "../../components/common/ScrollPage";
import TitleBar from "../../components/Header/TitleBar";
import { deleteAllData } from "../../store/wholeLibrary";

const WORD = "DELETE";

export default function DeleteData() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [typed, setTyped] = useState("");
  const [isDeleting, setIsDeleting] = useState(false);
  const mayDelete = typed.trim() === WORD && !isDeleting;

  async function deleteEverything() {
    if (!mayDelete) return;
    setIsDeleting(true);
    if (await dispatch(deleteAllData())) goToLibrary();
    else setIsDeleting(false);
  }

  return (
    <Screen>
      <TitleBar title={t("erase.title")} />
      <ScrollPage>
        <Label>{t("erase.what")}</Label>
        <Label kind="small" color="softText">
          {t("erase.reinstall")}
        </Label>
        <Field
          label={t("erase.prompt", { word: WORD })}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={deleteEverything}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Button
          icon="trash-can-outline"
          label={t("erase.confirm")}
          disabled={!mayDelete}
          onPress={deleteEverything}
        />
      </ScrollPage>
    </Screen>
  );
}
