import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import Input from "./Input";
import Label from "./Label";
import RefusalText from "./RefusalText";
import themed from "./themed";

export default function Field({ label, refusal, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Label kind="small" color="softText">
        {label}
      </Label>
      <Input aria-label={label} blurOnSubmit={false} style={styles.input} {...props} />
      <RefusalText refusal={refusal} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    input: {
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: colors.strongRule,
      borderRadius: RADIUS.field,
      backgroundColor: colors.card
    }
  })
);
