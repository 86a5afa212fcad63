import { ScrollView, StyleSheet } from "react-native";
import { GUTTER } from "../../constants/theme.js";

export default function ScrollPage({ gutter = GUTTER.page, gap = 18, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap, paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 6, paddingBottom: 24 } });
