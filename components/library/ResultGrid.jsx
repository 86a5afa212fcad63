import { useEffect, useRef } from "react";
import Grid from "../media/Grid";
import { REASON_HEIGHT } from "../media/MatchReason";
import TileRow from "../media/TileRow";
import useTileSize, { COLUMNS, TILE_GAP } from "../media/useTileSize";

export default function ResultGrid({ items, request, showMore }) {
  const list = useRef(null);
  const size = useTileSize();
  const rowHeight = size + REASON_HEIGHT + TILE_GAP;

  useEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [request]);

  return (
    <Grid
      ref={list}
      count={items.length}
      rowHeight={rowHeight}
      renderRow={(first) => (
        <TileRow items={items.slice(first, first + COLUMNS)} size={size} height={rowHeight} />
      )}
      onEndReached={showMore}
      onEndReachedThreshold={0.5}
    />
  );
}
