import { ScrollView, StyleSheet } from "react-native";
import { GUTTER } from "../../constants/theme.js";
import Card from "./Card";
import Label from "./Label";
import Mascot from "./Mascot";

/** The intro and every empty or failed state. */
export default function CenteredCard({ message, children }) {
  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <Card style={styles.card}>
        <Mascot size={84} />
        {message && (
          <Label centered color="softText" role="status">
            {message}
          </Label>
        )}
        {children}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", padding: GUTTER.list },
  card: { width: "100%", maxWidth: 420, alignSelf: "center", gap: 18, paddingVertical: 30 }
});
