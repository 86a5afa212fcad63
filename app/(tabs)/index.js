import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import LoadFailure from "../../components/common/LoadFailure";
import Screen from "../../components/common/Screen";
import LibraryBand from "../../components/Header/LibraryBand";
import EmptyLibrary from "../../components/library/EmptyLibrary";
import FailedBanner from "../../components/library/FailedBanner";
import FilterChips from "../../components/library/FilterChips";
import LibraryContent from "../../components/library/LibraryContent";
import PhotoAccessQuestion from "../../components/library/PhotoAccessQuestion";
import SelectionBar from "../../components/library/SelectionBar";
import TaskStatus from "../../components/save/TaskStatus";
import { GUTTER } from "../../constants/theme.js";
import { useCountsQuery } from "../../store/queries";

export default function Library() {
  const { t } = useTranslation();
  const { data: counts, error, refetch } = useCountsQuery({});

  const hasItems = counts?.total > 0;
  return (
    <Screen isTab>
      <LibraryBand offersImport={hasItems} />
      {hasItems && <FilterChips />}
      <View style={styles.banners}>
        <TaskStatus name="import" label={t("save.saving")} />
        <FailedBanner number={counts?.failed} />
      </View>
      <View style={styles.content}>
        {error && !counts && <LoadFailure refusal={error} onRetry={refetch} />}
        {counts && (hasItems ? <LibraryContent /> : <EmptyLibrary />)}
      </View>
      <SelectionBar />
      <PhotoAccessQuestion />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: GUTTER.list },
  content: { flex: 1 }
});
