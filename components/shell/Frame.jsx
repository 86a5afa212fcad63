import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { MAX_PAGE_WIDTH } from "../../constants/theme.js";
import { announceLanguage, directionProps } from "../../platform/layoutDirection";
import themed from "../common/themed";

/** The column that every screen sits in, running in the language's direction. */
export default function Frame({ children }) {
  const styles = useStyles();
  const { i18n } = useTranslation();
  const { language } = i18n;
  const direction = i18n.dir();

  useEffect(() => announceLanguage(language, direction), [language, direction]);

  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="auto" />
      <View role="main" {...directionProps(direction, styles.column)}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    window: { flex: 1, alignItems: "center", backgroundColor: colors.page },
    column: { flex: 1, width: "100%", maxWidth: MAX_PAGE_WIDTH }
  })
);
