export const PALETTES = {
  light: {
    page: "#FCF9F4",
    card: "#FFFEFE",
    band: "#E3A7AD",
    text: "#5C4033",
    softText: "#7E6458",
    accent: "#D68089",
    primary: "#B0535F",
    onPrimary: "#FFFFFF",
    danger: "#A3303A",
    chip: "#EFE5DD",
    keyword: "#E8E6E3",
    rule: "#E4D8CE",
    strongRule: "#A78C7B",
    scrim: "#2B1D17B3",
    onScrim: "#FFFFFF"
  },
  dark: {
    page: "#211A18",
    card: "#2F2623",
    band: "#6E3F46",
    text: "#F6ECE4",
    softText: "#CDB8AA",
    accent: "#E39AA2",
    primary: "#E39AA2",
    onPrimary: "#33171B",
    danger: "#FFA9A9",
    chip: "#43362F",
    keyword: "#403835",
    rule: "#43362F",
    strongRule: "#8C7566",
    scrim: "#140D0AB3",
    onScrim: "#FFFFFF"
  }
};

export const FONTS = {
  regular: { family: "Inter_400Regular", weight: "400" },
  semibold: { family: "Inter_600SemiBold", weight: "600" },
  bold: { family: "Inter_700Bold", weight: "700" },
  script: { family: "Caveat_700Bold", weight: "700" }
};

export const RADIUS = { field: 10, tile: 14, dialog: 15, chip: 18, sheet: 20, card: 30 };
export const GUTTER = { page: 30, list: 20 };
export const TOUCH_TARGET = 44;
export const MAX_PAGE_WIDTH = 640;
export const CARD_SHADOW = "0 2.5px 1.6px rgba(0, 0, 0, 0.2)";
