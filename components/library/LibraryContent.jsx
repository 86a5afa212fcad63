import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { setFilter } from "../../store/browsing";
import { pageAround, useCountsQuery, usePageQuery } from "../../store/queries";
import { selectIsRunning } from "../../store/tasks";
import Button from "../common/Button";
import CenteredCard from "../common/CenteredCard";
import LoadFailure from "../common/LoadFailure";
import PagedGrid from "../media/PagedGrid";
import MostSent from "./MostSent";
import useResults from "./useResults";

const nothing = () => ({});

/** Results while there is a query, otherwise the newest items. */
export default function LibraryContent() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const filter = useSelector((state) => state.browsing.filter);
  const isSearching = useSelector((state) => state.browsing.isSearching);
  const isImporting = useSelector(selectIsRunning("import"));
  const { data: counts } = useCountsQuery(filter);
  const { results, error, refetch } = useResults();
  // Held during a search too, so that clearing the field shows the grid at once.
  usePageQuery(pageAround(0, filter), { selectFromResult: nothing });
  const isFiltered = Boolean(filter.mediaType || filter.collectionId);

  if (error) return <LoadFailure refusal={error} onRetry={refetch} />;
  if ((results?.items.length ?? counts?.total) === 0) {
    return (
      <CenteredCard message={t(results ? "search.noMatch" : "library.emptyFilter")}>
        {isFiltered && (
          <Button
            kind="quiet"
            label={t("library.showAll")}
            onPress={() => dispatch(setFilter({}))}
          />
        )}
      </CenteredCard>
    );
  }
  return (
    <PagedGrid
      filter={filter}
      count={counts?.total ?? 0}
      results={results}
      ListHeaderComponent={isSearching && !isFiltered && !results ? MostSent : null}
      isChanging={isSearching || isImporting}
    />
  );
}
