import { ScrollView, StyleSheet } from "react-native";
import { GUTTER } from "../../constants/theme.js";

export default function ChipRow({ children, style }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { alignItems: "center", gap: 6, paddingHorizontal: GUTTER.list }
});
