import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { hasShareSheet } from "../../platform/host";
import { closeShare, inspectIncoming, saveShare } from "../../store/saving";
import { cancelTask } from "../../store/tasks";
import CollectionChooser from "../collections/CollectionChooser";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import Label from "../common/Label";
import Progress from "../common/Progress";
import RefusalText from "../common/RefusalText";
import Overlay from "../Modal/Overlay";
import IncomingPreview from "./IncomingPreview";
import SaveReport from "./SaveReport";

/** Asks before saving something shared, pasted or dropped. */
export default function SaveSheet({ share }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const task = useSelector((state) => state.tasks.share);
  const [inspection, setInspection] = useState({});
  const [collectionId, setCollectionId] = useState(null);
  const [first] = share.incomings;
  const count = share.incomings.length;
  const refusal = count === 1 && inspection.refusal;

  useEffect(() => {
    dispatch(inspectIncoming(first)).then(setInspection);
  }, [dispatch, first]);

  const close = () => dispatch(closeShare(share));
  const sheet = {
    kind: "sheet",
    // iOS never shows a modal that is opened while another one, or a picker, is up.
    isInline: hasShareSheet,
    title: t("save.title"),
    onDismiss: task?.progress ? undefined : close
  };

  if (refusal || task?.summary) {
    return (
      <Overlay
        {...sheet}
        footer={<Button kind="quiet" label={t("common.close")} onPress={close} />}
      >
        {refusal ? (
          <RefusalText refusal={refusal} kind="body" centered />
        ) : (
          <SaveReport summary={task.summary} />
        )}
      </Overlay>
    );
  }

  const footer = task ? (
    <Progress
      label={t("save.saving")}
      {...task.progress}
      onCancel={() => dispatch(cancelTask("share"))}
    />
  ) : (
    <ButtonRow>
      <Button kind="quiet" label={t("common.cancel")} onPress={close} />
      <Button label={t("common.save")} onPress={() => dispatch(saveShare(share, collectionId))} />
    </ButtonRow>
  );
  return (
    <Overlay {...sheet} footer={footer}>
      {inspection.value && <IncomingPreview incoming={first} {...inspection.value} />}
      {count > 1 && (
        <Label kind="strong" centered>
          {t("common.items", { count })}
        </Label>
      )}
      <Label kind="small" color="softText">
        {t("save.collection")}
      </Label>
      <CollectionChooser
        chosenIds={[collectionId]}
        onChoose={({ id }) => setCollectionId(id === collectionId ? null : id)}
      />
    </Overlay>
  );
}
