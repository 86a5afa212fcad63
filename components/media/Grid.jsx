import { useWindowDimensions, VirtualizedList } from "react-native";
import { COLUMNS } from "./useTileSize";

// Rows that the next keystroke replaces would only have to be torn down again.
const SCREENS_KEPT = { usual: 7, brief: 3 };

/** Rows of one height, known only by their number, so the list costs the same at any length. */
export default function Grid({ count, rowHeight, renderRow, isBrief, ...props }) {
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
      windowSize={isBrief ? SCREENS_KEPT.brief : SCREENS_KEPT.usual}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
