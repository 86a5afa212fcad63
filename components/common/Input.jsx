import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { FONTS, TOUCH_TARGET } from "../../constants/theme.js";
import { fontStyle } from "../../platform/fonts";
import { directionProps, TEXT_ALIGN_START } from "../../platform/layoutDirection";
import themed, { useColors } from "./themed";

export default function Input({ style, ...props }) {
  const colors = useColors();
  const styles = useStyles();
  const direction = useTranslation().i18n.dir();
  return (
    <TextInput
      placeholderTextColor={colors.softText}
      selectionColor={colors.accent}
      {...directionProps(direction, [styles.input, style])}
      {...props}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    input: {
      minHeight: TOUCH_TARGET,
      minWidth: 0,
      textAlign: TEXT_ALIGN_START,
      paddingVertical: 0,
      color: colors.text,
      ...fontStyle(FONTS.regular),
      fontSize: 16,
      // The caret and the frame around the field show the focus.
      outlineStyle: "solid",
      outlineWidth: 0
    }
  })
);
