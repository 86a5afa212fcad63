import { useWindowDimensions } from "react-native";
import { GUTTER, MAX_PAGE_WIDTH } from "../../constants/theme.js";

export const COLUMNS = 3;
export const TILE_GAP = 6;

export default function useTileSize() {
  const width = Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH);
  return Math.floor((width - 2 * GUTTER.list - (COLUMNS - 1) * TILE_GAP) / COLUMNS);
}
