import { StyleSheet, View } from "react-native";
import { CARD_SHADOW, RADIUS } from "../../constants/theme.js";
import themed from "./themed";

export default function Card({ style, ...props }) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      gap: 14,
      padding: 22,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: CARD_SHADOW
    }
  })
);
