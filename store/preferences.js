import { createSlice } from "@reduxjs/toolkit";
import { deviceLanguage } from "../locales/i18n";
import { attempt } from "./notice";

const STORAGE_KEY = "settings";

const preferences = createSlice({
  name: "preferences",
  initialState: { hasSeenIntro: false, chosenLanguage: null },
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) }
});

export default preferences;

export async function loadPreferences(storage) {
  return { ...preferences.getInitialState(), ...JSON.parse(await storage.getItem(STORAGE_KEY)) };
}

const change = (changes) =>
  attempt(({ device }, dispatch, getState) => {
    dispatch(preferences.actions.changed(changes));
    return device.preferences.setItem(STORAGE_KEY, JSON.stringify(getState().preferences));
  });

export const finishIntro = () => change({ hasSeenIntro: true });

/** `null` follows the device. */
export const chooseLanguage = (chosenLanguage) => change({ chosenLanguage });

export const selectLanguage = (state) => state.preferences.chosenLanguage ?? deviceLanguage();
