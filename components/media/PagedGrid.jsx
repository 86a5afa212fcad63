import { memo, useEffect, useRef } from "react";
import { pageAround, usePageQuery } from "../../store/queries";
import Grid from "./Grid";
import { REASON_HEIGHT } from "./MatchReason";
import TileRow from "./TileRow";
import useTileSize, { COLUMNS, TILE_GAP } from "./useTileSize";

const onlyData = ({ data }) => ({ data });

const PagedRow = memo(function PagedRow({ first, filter, found, size, height, onDrawn }) {
  useEffect(() => onDrawn?.(), [onDrawn]);
  const request = pageAround(first, filter);
  const { data: page = [] } = usePageQuery(request, {
    selectFromResult: onlyData,
    skip: Boolean(found)
  });
  const [items, start] = found ? [found, first] : [page, first - request.offset];
  return <TileRow items={items.slice(start, start + COLUMNS)} size={size} height={height} />;
});

/**
 * The library, newest first. Each row reads its own page, so memory holds only what is near.
 * Search `results` take over the same tiles, which is quicker than building new ones.
 */
export default function PagedGrid({ filter, count, results, ...props }) {
  const list = useRef(null);
  const hasScrolled = useRef(false);
  const size = useTileSize();
  const height = size + TILE_GAP + (results ? REASON_HEIGHT : 0);
  const found = results?.items;

  // Scrolling makes a browser lay the page out early, so it is done only when needed.
  useEffect(() => {
    if (hasScrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [results?.request]);

  return (
    <Grid
      key={JSON.stringify(filter)}
      ref={list}
      count={found?.length ?? count}
      rowHeight={height}
      renderRow={(first) => (
        <PagedRow
          first={first}
          filter={filter}
          found={found}
          size={size}
          height={height}
          // Not the list's onEndReached, which is lost if scrolling stops before this row is drawn.
          onDrawn={first + COLUMNS >= found?.length ? results.showMore : undefined}
        />
      )}
      onScroll={({ nativeEvent }) => (hasScrolled.current = nativeEvent.contentOffset.y > 0)}
      {...props}
    />
  );
}
