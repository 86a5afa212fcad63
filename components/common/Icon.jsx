import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useColors } from "./themed";

const POINTS_ALONG_TEXT = /^(chevron-(left|right)|send)/;

function PointingIcon({ style, ...props }) {
  const isMirrored = useTranslation().i18n.dir() === "rtl";
  return <MaterialDesignIcons {...props} style={[style, isMirrored && styles.mirrored]} />;
}

function Icon({ name, size = 24, color = "text", style }) {
  const Glyph = POINTS_ALONG_TEXT.test(name) ? PointingIcon : MaterialDesignIcons;
  return <Glyph aria-hidden name={name} size={size} color={useColors()[color]} style={style} />;
}

export default memo(Icon);

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
