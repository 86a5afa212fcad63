import { createContext, use } from "react";
import { PALETTES } from "../../constants/theme.js";

/** Read from the system once, at the root: `useColorScheme` subscribes anew at every drawing. */
export const IsDark = createContext(false);

const useSchemeName = () => (use(IsDark) ? "dark" : "light");

export const useColors = () => PALETTES[useSchemeName()];

/** Turns a style sheet that takes a palette into a hook. */
export default function themed(createSheet) {
  const sheets = { light: createSheet(PALETTES.light), dark: createSheet(PALETTES.dark) };
  return function useStyles() {
    return sheets[useSchemeName()];
  };
}
