import { useColorScheme } from "react-native";
import { PALETTES } from "../../constants/theme.js";

const useSchemeName = () => (useColorScheme() === "dark" ? "dark" : "light");

export const useColors = () => PALETTES[useSchemeName()];

/** Turns a style sheet that takes a palette into a hook. */
export default function themed(createSheet) {
  const sheets = { light: createSheet(PALETTES.light), dark: createSheet(PALETTES.dark) };
  return function useStyles() {
    return sheets[useSchemeName()];
  };
}
