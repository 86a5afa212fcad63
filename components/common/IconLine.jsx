import { StyleSheet, View } from "react-native";
import Icon from "./Icon";
import Label from "./Label";

export default function IconLine({ icon, children }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} color="primary" size={22} />
      <Label kind="small" style={styles.text}>
        {children}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 14 },
  text: { flex: 1 }
});
