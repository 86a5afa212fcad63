import { StyleSheet } from "react-native";
import { GUTTER, RADIUS, TOUCH_TARGET } from "../../constants/theme.js";
import themed from "../common/themed";
import { thumbnailFrame } from "./Thumbnail";
import { TILE_GAP } from "./useTileSize";

export const REASON_HEIGHT = 24;

const INSET = 4;
// Keeps the Send target off the middle of a small tile.
const SEND_OVERHANG = 4;
const SEND_DOT_INSET = INSET + 1 + SEND_OVERHANG;
const REASON_MARGIN = 4;
const REASON_INDENT = 21;

function createSheet(colors, size, column) {
  const start = GUTTER.list + column * (size + TILE_GAP);
  const underTile = { position: "absolute", top: size, height: REASON_HEIGHT };
  return StyleSheet.create({
    tile: thumbnailFrame(colors, size, RADIUS.tile),
    words: { paddingHorizontal: 6 },
    dot: {
      position: "absolute",
      width: 26,
      height: 26,
      borderRadius: 13,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: colors.scrim
    },
    topStart: { top: INSET, start: INSET },
    topEnd: { top: INSET, end: INSET },
    spinner: { transform: [{ scale: 0.75 }] },
    ring: {
      position: "absolute",
      inset: 0,
      borderWidth: 4,
      borderColor: colors.accent,
      borderRadius: RADIUS.tile - 1
    },
    tick: { bottom: INSET, end: INSET, backgroundColor: colors.primary },
    send: {
      position: "absolute",
      top: size - TOUCH_TARGET + SEND_OVERHANG,
      start: start + size - TOUCH_TARGET + SEND_OVERHANG
    },
    sendDot: { bottom: SEND_DOT_INSET, end: SEND_DOT_INSET },
    reasonIcon: { ...underTile, start: start + REASON_MARGIN, lineHeight: REASON_HEIGHT },
    reason: {
      ...underTile,
      start: start + REASON_INDENT,
      width: size - REASON_INDENT - REASON_MARGIN,
      paddingTop: 4
    }
  });
}

const hooks = new Map();

/**
 * The styles of a tile, and of what its row places over and under it. They are sheets, because a
 * browser would compile inline styles again for each tile of each result.
 */
export default function useTileStyles(size, column) {
  const key = `${size} ${column}`;
  if (!hooks.has(key))
    hooks.set(
      key,
      themed((colors) => createSheet(colors, size, column))
    );
  const useStyles = hooks.get(key);
  return useStyles();
}
