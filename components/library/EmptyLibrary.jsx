import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { hasShareSheet } from "../../platform/host";
import { importFromPhotos } from "../../store/saving";
import { selectIsRunning } from "../../store/tasks";
import Button from "../common/Button";
import CenteredCard from "../common/CenteredCard";
import Label from "../common/Label";

export default function EmptyLibrary() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isImporting = useSelector(selectIsRunning("import"));
  return (
    <CenteredCard message={t("library.empty")}>
      <Button
        icon="image-plus-outline"
        label={t("library.import")}
        disabled={isImporting}
        onPress={() => dispatch(importFromPhotos())}
      />
      {!hasShareSheet && (
        <Label kind="small" color="softText" centered>
          {t("intro.paste")}
        </Label>
      )}
    </CenteredCard>
  );
}
