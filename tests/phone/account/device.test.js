import { AppState } from "react-native";
import * as Network from "expo-network";
import * as SecureStore from "expo-secure-store";
import network from "../../../platform/network";
import secrets from "../../../platform/secrets";
import { createCredentials } from "../../../services/account/credentials";

jest.mock("expo-network");

// Only the native half is replaced, so the library's own checks of keys and values still run.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 7,
    getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => keychain.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
    keychain
  };
});

test("credentials go to this device's keychain, and leave it when they are deleted", async () => {
  const { keychain } = jest.requireMock("expo-secure-store/build/ExpoSecureStore");
  const preferences = { getItem: async () => "true", setItem: async () => {} };
  const credentials = createCredentials({ secrets, preferences, uuid: () => "install-one" });
  await credentials.current();
  await credentials.keepToken("install-one", "token");
  expect(await credentials.current()).toEqual({ installId: "install-one", token: "token" });
  expect([...keychain.values()].map(({ options }) => options)).toEqual([
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
  ]);
  await credentials.retireCurrent();
  await credentials.forgetRetired("install-one");
  expect(keychain.size).toBe(0);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
  [{ isConnected: false }, false]
])("%j counts as online: %s", async (state, expected) => {
  Network.getNetworkStateAsync.mockResolvedValue(state);
  expect(await network.isOnline()).toBe(expected);
});

test("the listener hears network changes and the foreground, until it unsubscribes", () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  Network.addNetworkStateListener.mockReturnValue({ remove });
  const onAppState = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove });
  const unsubscribe = network.onChange(listener);
  Network.addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
  ["background", "inactive", "active"].forEach(onAppState.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(2);
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(2);
});
