import { useWindowDimensions, VirtualizedList } from "react-native";
import { COLUMNS } from "./useTileSize";

const SCREENS_KEPT = { usual: 7, brief: 1 };
// About what a header and the tab bar take. Once laid out, the list goes by its real height.
const BARS_HEIGHT = 180;

/** Rows of one height, known only by their number, so the list costs the same at any length. */
export default function Grid({ count, rowHeight, renderRow, isBrief, ...props }) {
  const height = Math.max(useWindowDimensions().height - BARS_HEIGHT, rowHeight);
  return (
    <VirtualizedList
      testID="item-grid"
      data={{ rows: Math.ceil(count / COLUMNS) }}
      getItemCount={({ rows }) => rows}
      getItem={(_, row) => row}
      keyExtractor={(_, row) => String(row)}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      renderItem={({ index }) => renderRow(index * COLUMNS)}
      initialNumToRender={Math.ceil(height / rowHeight)}
      maxToRenderPerBatch={4}
      windowSize={isBrief ? SCREENS_KEPT.brief : SCREENS_KEPT.usual}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
