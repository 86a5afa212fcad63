import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import Icon from "./Icon";
import Label from "./Label";
import themed from "./themed";
import Touchable from "./Touchable";

/** A pill. With `isChosen` it is a toggle; with `isCompact` it shows only its icon until chosen. */
export default function Chip({ label, icon, isChosen, isCompact, ...props }) {
  const styles = useStyles();
  const color = isChosen ? "onPrimary" : "text";
  const toggle = isChosen !== undefined && { role: "checkbox", "aria-checked": isChosen };
  return (
    <Touchable aria-label={label} style={styles.target} {...toggle} {...props}>
      <View style={[styles.pill, isChosen && styles.chosen]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        {(!isCompact || isChosen) && (
          <Label kind="chip" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Label>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    target: { maxWidth: 240 },
    pill: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 5,
      paddingHorizontal: 13,
      paddingVertical: 8,
      borderRadius: RADIUS.chip,
      backgroundColor: colors.chip
    },
    chosen: { backgroundColor: colors.primary },
    label: { flexShrink: 1 }
  })
);
