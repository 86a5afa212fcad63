import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import themed from "./themed";

/** A page. Headers pad the top themselves, and the tab bar pads the bottom of its own pages. */
export default function Screen({ isTab, hasHeader = true, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const clearance = { marginTop: hasHeader ? 0 : top, marginBottom: isTab ? 0 : bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={[useStyles().page, clearance]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } })
);
