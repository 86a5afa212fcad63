import { memo, useState } from "react";
import { useSelector } from "react-redux";
import useFileUri from "../../store/useFileUri";
import { useResultPage } from "./useResults";

function OpenFile({ path }) {
  useFileUri(path);
  return null;
}

/** Looks `text` up and opens its pictures during the debounce, so that they are ready when it ends. */
function SearchAhead({ text }) {
  const filter = useSelector((state) => state.browsing.filter);
  const [asked, setAsked] = useState(text);
  const { currentData, isFetching } = useResultPage(asked, filter);
  // One at a time, so that fast typing builds no queue in the database.
  if (asked !== text && !isFetching) setAsked(text);

  return currentData?.items.map(({ id, thumbPath }) => <OpenFile key={id} path={thumbPath} />);
}

export default memo(SearchAhead);
