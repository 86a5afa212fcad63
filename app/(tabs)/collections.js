import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useDispatch } from "react-redux";
import CollectionRow from "../../components/collections/CollectionRow";
import NameQuestion from "../../components/collections/NameQuestion";
import Button from "../../components/common/Button";
import CenteredCard from "../../components/common/CenteredCard";
import IconButton from "../../components/common/IconButton";
import LoadFailure from "../../components/common/LoadFailure";
import Screen from "../../components/common/Screen";
import TitleBar from "../../components/Header/TitleBar";
import Question from "../../components/Modal/Question";
import { deleteCollection } from "../../store/collections";
import { useCollectionsQuery } from "../../store/queries";

export default function Collections() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { data: collections, error, refetch } = useCollectionsQuery();
  const [naming, setNaming] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const newCollection = { label: t("collections.new"), icon: "plus", onPress: () => setNaming({}) };

  function confirmDelete() {
    dispatch(deleteCollection(deleting.id));
    setDeleting(null);
  }

  return (
    <Screen isTab>
      <TitleBar title={t("tabs.collections")} canGoBack={false}>
        {collections?.length > 0 && <IconButton {...newCollection} size={28} />}
      </TitleBar>
      {error && <LoadFailure refusal={error} onRetry={refetch} />}
      {collections?.length === 0 ? (
        <CenteredCard message={t("collections.empty")}>
          <Button {...newCollection} />
        </CenteredCard>
      ) : (
        <FlatList
          data={collections}
          renderItem={({ item: collection }) => (
            <CollectionRow
              collection={collection}
              onRename={() => setNaming({ collection })}
              onDelete={() => setDeleting(collection)}
            />
          )}
        />
      )}
      {naming && <NameQuestion collection={naming.collection} onClose={() => setNaming(null)} />}
      {deleting && (
        <Question
          title={t("collections.deleteTitle", { name: deleting.name })}
          message={t("collections.deleteMessage")}
          action={t("common.delete")}
          onAction={confirmDelete}
          onCancel={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
