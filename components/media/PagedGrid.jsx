import { memo } from "react";
import { pageAround, usePageQuery } from "../../store/queries";
import Grid from "./Grid";
import TileRow from "./TileRow";
import useTileSize, { COLUMNS, TILE_GAP } from "./useTileSize";

const onlyData = { selectFromResult: ({ data }) => ({ data }) };

const PagedRow = memo(function PagedRow({ first, filter, size }) {
  const request = pageAround(first, filter);
  const { data: page = [] } = usePageQuery(request, onlyData);
  const inPage = first - request.offset;
  return (
    <TileRow items={page.slice(inPage, inPage + COLUMNS)} size={size} height={size + TILE_GAP} />
  );
});

/** The library, newest first. Each row reads its own page, so memory holds only what is near. */
export default function PagedGrid({ filter, count, header }) {
  const size = useTileSize();
  return (
    <Grid
      key={JSON.stringify(filter)}
      count={count}
      ListHeaderComponent={header}
      rowHeight={size + TILE_GAP}
      renderRow={(first) => <PagedRow first={first} filter={filter} size={size} />}
    />
  );
}
