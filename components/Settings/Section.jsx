import { StyleSheet, View } from "react-native";
import Label from "../common/Label";
import themed from "../common/themed";

export default function Section({ title, children }) {
  return (
    <View>
      <View style={useStyles().title}>
        <Label kind="heading">{title}</Label>
      </View>
      {children}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    title: { paddingBottom: 10, borderBottomWidth: 2, borderBottomColor: colors.strongRule }
  })
);
