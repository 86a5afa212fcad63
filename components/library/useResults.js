import { useState } from "react";
import { useResultsQuery } from "../../store/queries";

// A small first page paints sooner; the rest follows as the list asks for it.
const FIRST_PAGE = 15;
const GROWTH = 3;

const isBlank = (query) => query.trim() === "";

export const useResultPage = (query, filter, limit = FIRST_PAGE) =>
  useResultsQuery({ query, ...filter, limit }, { skip: isBlank(query) });

/** The results to show. The last ones stay until the next arrive, so the grid never blinks. */
export default function useResults({ query, filter, isComposing }) {
  const request = JSON.stringify([query, filter]);
  const [paging, setPaging] = useState(null);
  const [shown, setShown] = useState(null);
  const limit = paging?.request === request ? paging.limit : FIRST_PAGE;
  const hasQuery = !isBlank(query);
  const { currentData, error, refetch } = useResultPage(query, filter, limit);

  // A half-composed word matches nothing, which is no reason to say "No match".
  const isWorthShowing = currentData && (currentData.items.length > 0 || !isComposing);
  if (!hasQuery && shown) setShown(null);
  if (hasQuery && isWorthShowing && shown?.page !== currentData)
    setShown({ page: currentData, request });

  function showMore() {
    if (currentData?.hasMore) setPaging({ request, limit: limit * GROWTH });
  }

  return {
    results: shown && { items: shown.page.items, request: shown.request, showMore },
    error,
    refetch
  };
}
