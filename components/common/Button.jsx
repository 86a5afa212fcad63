import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import Icon from "./Icon";
import Label from "./Label";
import themed from "./themed";
import Touchable from "./Touchable";

const TEXT_COLORS = { primary: "onPrimary", quiet: "text", link: "primary" };

export default function Button({ label, icon, kind = "primary", style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...props}>
      {icon && <Icon name={icon} size={20} color={TEXT_COLORS[kind]} />}
      <Label
        kind={kind === "link" ? "chip" : "strong"}
        color={TEXT_COLORS[kind]}
        centered
        style={styles.label}
      >
        {label}
      </Label>
    </Touchable>
  );
}

const useStyles = themed((colors) => {
  const filled = {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.dialog
  };
  return StyleSheet.create({
    button: { flexDirection: "row", alignItems: "center", gap: 8 },
    primary: { ...filled, backgroundColor: colors.primary },
    quiet: { ...filled, backgroundColor: colors.chip },
    link: { paddingHorizontal: 8 },
    label: { flexShrink: 1 }
  });
});
