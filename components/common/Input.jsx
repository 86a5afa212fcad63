import { StyleSheet, TextInput } from "react-native";
import { FONTS, TOUCH_TARGET } from "../../constants/theme.js";
import themed, { useColors } from "./themed";

export default function Input({ style, ...props }) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.softText}
      selectionColor={colors.accent}
      style={[useStyles().input, style]}
      {...props}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    input: {
      minHeight: TOUCH_TARGET,
      minWidth: 0,
      paddingVertical: 0,
      color: colors.text,
      fontFamily: FONTS.regular,
      fontSize: 16,
      // The caret and the frame around the field show the focus.
      outlineStyle: "solid",
      outlineWidth: 0
    }
  })
);
