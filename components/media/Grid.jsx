import { useWindowDimensions, VirtualizedList } from "react-native";
import { COLUMNS } from "./useTileSize";

const SCREENS_KEPT = 7;

/** Rows of one height, known only by their number, so the list costs the same at any length. */
export default function Grid({ count, rowHeight, renderRow, ...props }) {
  return (
    <VirtualizedList
      testID="item-grid"
      data={{ rows: Math.ceil(count / COLUMNS) }}
      getItemCount={({ rows }) => rows}
      getItem={(_, row) => row}
      keyExtractor={(_, row) => String(row)}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      renderItem={({ index }) => renderRow(index * COLUMNS)}
      initialNumToRender={Math.ceil(useWindowDimensions().height / rowHeight)}
      maxToRenderPerBatch={4}
      windowSize={SCREENS_KEPT}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
