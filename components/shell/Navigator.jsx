import { ActionSheetProvider } from "@expo/react-native-action-sheet";
import { useLocales } from "expo-localization";
import { Stack } from "expo-router";
import { useLayoutEffect } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import i18n from "../../locales/i18n";
import { selectLanguage } from "../../store/preferences";
import { useColors } from "../common/themed";
import ShareInbox from "../save/ShareInbox";
import NoticeBar from "./NoticeBar";

/** The screens, and what can appear over any of them. */
export default function Navigator() {
  const { page } = useColors();
  // Draws again when the device's language changes.
  useLocales();
  const preferences = useSelector((state) => state.preferences);
  const { hasSeenIntro } = preferences;
  // Not a selector of the store, which would ask the device for its language at every action.
  const language = selectLanguage({ preferences });

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <ActionSheetProvider>
      <View style={{ flex: 1 }}>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
          <Stack.Protected guard={hasSeenIntro}>
            <Stack.Screen name="(tabs)" />
          </Stack.Protected>
          <Stack.Protected guard={!hasSeenIntro}>
            <Stack.Screen name="(onboarding)/intro" />
          </Stack.Protected>
        </Stack>
        <ShareInbox />
        <NoticeBar />
      </View>
    </ActionSheetProvider>
  );
}
