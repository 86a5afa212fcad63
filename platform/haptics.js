import { selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

export function tapFeedback() {
  // A phone without a motor is no reason to fail the tap.
  if (Platform.OS !== "web") selectionAsync().catch(() => {});
}
