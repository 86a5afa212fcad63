import { AppState } from "react-native";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

export default {
  // Not isInternetReachable: the backend may be on the local network.
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,

  /** Also fires on return to the foreground, since a suspended app misses network events. */
  onChange(listener) {
    const subscriptions = [
      addNetworkStateListener(() => listener()),
      AppState.addEventListener("change", (state) => state === "active" && listener())
    ];
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  }
};
