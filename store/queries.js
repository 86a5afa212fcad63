import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";
import { refusalOf } from "./notice";
import { openAhead } from "./useFileUri";

const LIBRARY = "Library";
// Whole rows of the grid.
const PAGE_SIZE = 60;
const FIRST_SCREEN = 18;
const MOST_SENT_SHOWN = 3;

async function findItems({ search, library }, request) {
  const { results, hasMore } = await search.find(request);
  const reasonsById = new Map(results.map(({ id, reasons }) => [id, reasons]));
  const items = await library.getItems([...reasonsById.keys()]);
  return { items: items.map((item) => ({ ...item, reasons: reasonsById.get(item.id) })), hasMore };
}

const READS = {
  counts: ({ library }, filter) => library.countItems(filter),
  page: ({ library }, request) => library.listItems(request),
  item: ({ library }, id) => library.getItem(id),
  mostSent: ({ library }) => library.mostSent(MOST_SENT_SHOWN),
  collections: ({ library }) => library.collections.list(),
  results: findItems,
  suggestions: ({ search }, query) => search.suggest(query),
  recentSearches: ({ search }) => search.recentSearches(),
  waitingForTags: ({ tagQueue }) => tagQueue.countWaiting(),
  plans: ({ billing }) => billing.getPlans()
};

/** Everything that screens read. Only what is on screen is kept, and read again after a change. */
const queries = createApi({
  reducerPath: "queries",
  baseQuery: fakeBaseQuery(),
  tagTypes: [LIBRARY],
  keepUnusedDataFor: 2,
  endpoints: (build) =>
    Object.fromEntries(
      Object.entries(READS).map(([name, read]) => [
        name,
        build.query({
          providesTags: [LIBRARY],
          queryFn: (argument, { extra }) =>
            read(extra, argument).then(
              (data) => ({ data }),
              (error) => ({ error: refusalOf(error) })
            )
        })
      ])
    )
});

/** The argument of the page query that holds the item at `position`. */
export const pageAround = (position, filter) => ({
  ...filter,
  offset: position - (position % PAGE_SIZE),
  limit: PAGE_SIZE
});

/** Reads what Library opens with, so that its first drawing is complete. */
export const readFirstScreen = () => (dispatch) => {
  const read = (name, argument) => dispatch(queries.endpoints[name].initiate(argument));
  return Promise.all([
    read("page", pageAround(0)).then(({ data = [] }) =>
      dispatch(openAhead(data.slice(0, FIRST_SCREEN)))
    ),
    read("counts", {}),
    read("collections")
  ]);
};

export const readAgain = () => queries.util.invalidateTags([LIBRARY]);

export const {
  useCountsQuery,
  usePageQuery,
  useItemQuery,
  useMostSentQuery,
  useCollectionsQuery,
  useResultsQuery,
  useSuggestionsQuery,
  useRecentSearchesQuery,
  useWaitingForTagsQuery,
  usePlansQuery
} = queries;
export default queries;
