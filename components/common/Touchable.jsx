import { Pressable, StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../../constants/theme.js";

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export default function Touchable({ style, role = "button", disabled, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 }
});
