import { useEffect, useRef } from "react";
import Grid from "../media/Grid";
import { REASON_HEIGHT } from "../media/MatchReason";
import TileRow from "../media/TileRow";
import useTileSize, { COLUMNS, TILE_GAP } from "../media/useTileSize";

export default function ResultGrid({ items, request, showMore }) {
  const list = useRef(null);
  const hasScrolled = useRef(false);
  const size = useTileSize();
  const rowHeight = size + REASON_HEIGHT + TILE_GAP;

  // Scrolling makes a browser lay the page out early, so it is done only when needed.
  useEffect(() => {
    if (hasScrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  return (
    <Grid
      ref={list}
      count={items.length}
      rowHeight={rowHeight}
      renderRow={(first) => (
        <TileRow items={items.slice(first, first + COLUMNS)} size={size} height={rowHeight} />
      )}
      onScroll={({ nativeEvent }) => (hasScrolled.current = nativeEvent.contentOffset.y > 0)}
      onEndReached={showMore}
      onEndReachedThreshold={0.5}
    />
  );
}
