import { useCallback, useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useResultsQuery } from "../../store/queries";
import { openAhead } from "../../store/useFileUri";

const FIRST_SCREEN = 15;
// More than a screenful, so that the next page is read only after a scroll.
const FIRST_PAGE = 21;
const GROWTH = 3;

const isBlank = (query) => query.trim() === "";

/** Looks `text` up and opens its first pictures. `query` is the text that `page` answers. */
function useLookUp(text, filter) {
  const dispatch = useDispatch();
  const [query, setQuery] = useState(text);
  const [paging, setPaging] = useState(null);
  const request = JSON.stringify([query, filter]);
  const limit = paging?.request === request ? paging.limit : FIRST_PAGE;
  const {
    currentData: page,
    isFetching,
    error,
    refetch
  } = useResultsQuery({ query, ...filter, limit }, { skip: isBlank(query) });
  // One at a time, so that fast typing builds no queue in the database.
  if (query !== text && !isFetching) setQuery(text);

  useEffect(() => {
    if (page) dispatch(openAhead(page.items.slice(0, FIRST_SCREEN)));
  }, [dispatch, page]);

  const showMore = useCallback(
    () => setPaging({ request, limit: limit * GROWTH }),
    [request, limit]
  );
  const results = useMemo(
    () => page && { items: page.items, request, showMore: page.hasMore ? showMore : undefined },
    [page, request, showMore]
  );
  return { query, results, error, refetch };
}

/**
 * The results to show. They are looked up from the keystroke, which leaves only drawing for the
 * end of the debounce. The last ones stay until the next arrive, so the grid never blinks.
 */
export default function useResults() {
  const { typed, query, filter, isComposing } = useSelector((state) => state.browsing);
  const ahead = useLookUp(typed, filter);
  const { results, error } = ahead.query === query ? ahead : {};
  const [shown, setShown] = useState(null);

  // A half-composed word matches nothing, which is no reason to say "No match".
  const isWorthShowing = results && (results.items.length > 0 || !isComposing);
  const next = isBlank(query) ? null : isWorthShowing ? results : shown;
  if (next !== shown) setShown(next);

  return { results: next, error, refetch: ahead.refetch };
}
