import { BackHandler, Linking, Platform } from "react-native";

export const hasShareSheet = Platform.OS !== "web";

export const openSystemSettings = () => Linking.openSettings();

/** iOS lets no app leave by itself; it offers its own way back in the status bar. */
export function returnToSharingApp() {
  if (Platform.OS === "android") BackHandler.exitApp();
}

/** Lets Android's back button undo a mode before it leaves the screen. */
export function interceptBack(onBack) {
  if (Platform.OS !== "android") return undefined;
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
