import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import CenteredCard from "../../../components/common/CenteredCard";
import LoadFailure from "../../../components/common/LoadFailure";
import Screen from "../../../components/common/Screen";
import ScrollPage from "../../../components/common/ScrollPage";
import TitleBar from "../../../components/Header/TitleBar";
import ItemActions from "../../../components/item/ItemActions";
import ItemFacts from "../../../components/item/ItemFacts";
import ItemMedia from "../../../components/item/ItemMedia";
import SendBar from "../../../components/item/SendBar";
import { GUTTER } from "../../../constants/theme.js";
import { useItemQuery } from "../../../store/queries";

export default function ItemDetail() {
  const { t } = useTranslation();
  const { currentData: item, error, refetch } = useItemQuery(useLocalSearchParams().id);
  return (
    <Screen>
      <TitleBar title={t(item ? `type.${item.mediaType}` : "tabs.library")} />
      {error && !item && <LoadFailure refusal={error} onRetry={refetch} />}
      {item === null && <CenteredCard message={t("item.missing")} />}
      {item && (
        <>
          <ScrollPage gutter={GUTTER.list} gap={14}>
            <ItemMedia item={item} />
            <ItemActions item={item} />
            <ItemFacts item={item} />
          </ScrollPage>
          <SendBar item={item} />
        </>
      )}
    </Screen>
  );
}
