import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { interceptBack } from "../../platform/host";

/** While a mode is on and its screen is in front, the back button ends the mode. */
export default function useBackToUndo(isOn, undo) {
  useFocusEffect(useCallback(() => (isOn ? interceptBack(undo) : undefined), [isOn, undo]));
}
