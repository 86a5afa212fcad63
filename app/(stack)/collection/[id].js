import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import CenteredCard from "../../../components/common/CenteredCard";
import Screen from "../../../components/common/Screen";
import TitleBar from "../../../components/Header/TitleBar";
import SelectionBar from "../../../components/library/SelectionBar";
import PagedGrid from "../../../components/media/PagedGrid";
import { useCollectionsQuery } from "../../../store/queries";

export default function Collection() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const filter = useMemo(() => ({ collectionId: id }), [id]);
  const { data: collections } = useCollectionsQuery();
  const collection = collections?.find((each) => each.id === id);
  return (
    <Screen>
      <TitleBar title={collection?.name ?? t("tabs.collections")} />
      {collection?.count > 0 ? (
        <PagedGrid filter={filter} count={collection.count} />
      ) : (
        collections && <CenteredCard message={t("collections.emptyOne")} />
      )}
      <SelectionBar collectionId={id} />
    </Screen>
  );
}
