import { StyleSheet, Text } from "react-native";
import { FONTS } from "../../constants/theme.js";
import { fontStyle } from "../../platform/fonts";
import { TEXT_ALIGN_START } from "../../platform/layoutDirection";
import themed from "./themed";

/** All text. `kind` is one of the styles below and `color` a name from the palette. */
export default function Label({ kind = "body", color = "text", centered, style, ...props }) {
  const ink = useInks()[color];
  const alignment = centered ? styles.centered : styles.fromStart;
  const role = kind === "title" || kind === "heading" ? "heading" : undefined;
  return <Text role={role} style={[styles[kind], ink, alignment, style]} {...props} />;
}

const useInks = themed((colors) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
  )
);

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  fromStart: { textAlign: TEXT_ALIGN_START },
  title: { ...fontStyle(FONTS.bold), fontSize: 22, lineHeight: 30 },
  heading: { ...fontStyle(FONTS.bold), fontSize: 18, lineHeight: 26 },
  strong: { ...fontStyle(FONTS.semibold), fontSize: 16, lineHeight: 22 },
  body: { ...fontStyle(FONTS.regular), fontSize: 16, lineHeight: 24 },
  small: { ...fontStyle(FONTS.regular), fontSize: 14, lineHeight: 20 },
  chip: { ...fontStyle(FONTS.semibold), fontSize: 13, lineHeight: 18 },
  caption: { ...fontStyle(FONTS.regular), fontSize: 12, lineHeight: 16 },
  wordmark: { ...fontStyle(FONTS.script), fontSize: 30, lineHeight: 38 }
});
