import {
  createContext,
  memo,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState
} from "react";
import { pageAround, usePageQuery } from "../../store/queries";
import Grid from "./Grid";
import TileRow from "./TileRow";
import useTileSize, { COLUMNS, TILE_GAP } from "./useTileSize";
import { REASON_HEIGHT } from "./useTileStyles";

// New results reach the rows this way, so the list around them need not be redrawn.
const Results = createContext(null);

const onlyData = ({ data }) => ({ data });

const rowHeight = (size, hasResults) => size + TILE_GAP + (hasResults ? REASON_HEIGHT : 0);

function Row({ first, newest, size }) {
  const results = use(Results);
  // Not the list's onEndReached, which is lost if scrolling stops before the last row is drawn.
  const showMore = first + COLUMNS >= results?.items.length ? results.showMore : undefined;
  useEffect(() => showMore?.(), [showMore]);
  const items = results ? results.items.slice(first, first + COLUMNS) : newest;
  return <TileRow items={items} size={size} height={rowHeight(size, results)} />;
}

const PagedRow = memo(function PagedRow({ first, filter, isHidden, size }) {
  const request = pageAround(first, filter);
  const { data: page = [] } = usePageQuery(request, {
    selectFromResult: onlyData,
    skip: isHidden
  });
  const start = first - request.offset;
  return <Row first={first} newest={page.slice(start, start + COLUMNS)} size={size} />;
});

const Rows = memo(function Rows({ filter, hasResults, ...props }) {
  const size = useTileSize();
  return (
    <Grid
      rowHeight={rowHeight(size, hasResults)}
      renderRow={(first) => (
        <PagedRow
          first={first}
          filter={filter}
          // The first page is held during a search anyway.
          isHidden={hasResults && pageAround(first).offset > 0}
          size={size}
        />
      )}
      {...props}
    />
  );
});

/**
 * The library, newest first. Each row reads its own page, so memory holds only what is near.
 * Search `results` take over the same tiles, which is quicker than building new ones.
 * While it `isChanging`, rows out of sight are drawn only once it has been scrolled.
 */
export default function PagedGrid({ filter, count, results, isChanging, ...props }) {
  const list = useRef(null);
  const [hasScrolled, setHasScrolled] = useState(false);
  const noteScroll = useCallback(
    (event) => setHasScrolled(event.nativeEvent.contentOffset.y > 0),
    []
  );
  const scrollToTop = useEffectEvent(() => {
    // Scrolling makes a browser lay the page out early, so it is done only when needed.
    if (hasScrolled) list.current.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => scrollToTop(), [results?.request]);

  return (
    <Results value={results}>
      <Rows
        key={JSON.stringify(filter)}
        ref={list}
        filter={filter}
        count={results?.items.length ?? count}
        hasResults={Boolean(results)}
        isBrief={isChanging && !hasScrolled}
        onScroll={noteScroll}
        {...props}
      />
    </Results>
  );
}
