import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { Provider } from "react-redux";
import LoadFailure from "../components/common/LoadFailure";
import { IsDark } from "../components/common/themed";
import Frame from "../components/shell/Frame";
import Navigator from "../components/shell/Navigator";
import useOpenedStore from "../components/shell/useOpenedStore";

// A reloaded inner page has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [hasFonts, fontError] = useFonts({
    Caveat_700Bold,
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold
  });
  const { store, refusal, retry } = useOpenedStore();
  const isReady = Boolean((hasFonts || fontError) && (store || refusal));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <IsDark value={useColorScheme() === "dark"}>
      <Frame>
        {isReady && refusal && <LoadFailure refusal={refusal} onRetry={retry} />}
        {isReady && store && (
          <Provider store={store}>
            <Navigator />
          </Provider>
        )}
      </Frame>
    </IsDark>
  );
}
