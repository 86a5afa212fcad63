import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../../components/common/Icon";
import { useColors } from "../../components/common/themed";

const TAB_BAR_HEIGHT = 56;
const TABS = [
  { name: "index", title: "tabs.library", icon: "image-multiple" },
  { name: "collections", title: "tabs.collections", icon: "folder-heart" },
  { name: "settings", title: "tabs.settings", icon: "cog" }
];

export default function TabScreens() {
  const { t } = useTranslation();
  const { page } = useColors();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarShowLabel: false,
        tabBarHideOnKeyboard: true,
        tabBarIconStyle: { flex: 1 },
        tabBarStyle: { height, borderTopWidth: 0, elevation: 0, backgroundColor: page }
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarAccessibilityLabel: t(title),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={26}
                color={focused ? "primary" : "softText"}
              />
            )
          }}
        />
      ))}
    </Tabs>
  );
}
