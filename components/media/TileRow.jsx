import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/theme.js";
import Tile from "./Tile";
import { TILE_GAP } from "./useTileSize";

export default function TileRow({ items, size, height, tileTestID }) {
  return (
    <View style={[styles.row, { height }]}>
      {items.map((item, column) => (
        // Keyed by column, so that new results reuse the tiles instead of rebuilding them.
        <Tile key={column} item={item} size={size} testID={tileTestID} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: TILE_GAP, paddingHorizontal: GUTTER.list }
});
