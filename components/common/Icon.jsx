import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { StyleSheet } from "react-native";
import i18n from "../../locales/i18n";
import { useColors } from "./themed";

const POINTS_ALONG_TEXT = /^(chevron-(left|right)|send)/;

export default function Icon({ name, size = 24, color = "text" }) {
  const isMirrored = POINTS_ALONG_TEXT.test(name) && i18n.dir() === "rtl";
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
