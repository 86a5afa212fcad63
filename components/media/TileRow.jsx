import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { GUTTER } from "../../constants/theme.js";
import Tile from "./Tile";
import { TILE_GAP } from "./useTileSize";
import useTileWords from "./useTileWords";

export default function TileRow({ items, size, height, tileTestID }) {
  const spoken = useTileWords();
  const selection = useSelector((state) => state.selection);
  return (
    <View style={[styles.row, { height }]}>
      {items.map((item, column) => (
        // Keyed by column, so that new results reuse the tiles instead of rebuilding them.
        <Tile
          key={column}
          item={item}
          size={size}
          column={column}
          spoken={spoken}
          isSelecting={selection.length > 0}
          isSelected={selection.includes(item.id)}
          testID={tileTestID}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: TILE_GAP, paddingHorizontal: GUTTER.list }
});
