import { StyleSheet, View } from "react-native";
import Icon from "../common/Icon";
import Label from "../common/Label";
import themed from "../common/themed";
import Touchable from "../common/Touchable";

export default function Row({ label, detail, icon, color, ...props }) {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={styles.row} {...props}>
      <View style={styles.words}>
        <Label color={color}>{label}</Label>
        {detail && (
          <Label kind="small" color="softText">
            {detail}
          </Label>
        )}
      </View>
      {icon && <Icon name={icon} size={22} color="softText" />}
    </Frame>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      paddingVertical: 14,
      borderBottomWidth: 1,
      borderBottomColor: colors.rule
    },
    words: { flex: 1 }
  })
);
