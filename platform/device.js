import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";
import { asRefusal } from "../services/library/failures.js";
import backendUrl from "./backend";
import openDatabase from "./database";
import digest from "./digest";
import files from "./files";
import lexicon from "./lexicon";
import network from "./network";
import pictures from "./pictures";
import request from "./request";
import secrets from "./secrets";
import videos from "./videos";

/**
 * Everything that the services need of a phone or a browser. Fails with a Refusal.
 * In a second tab it calls `onWaitingForOtherTab`, and carries on once the first has closed.
 */
export async function openDevice({ onWaitingForOtherTab } = {}) {
  const db = await openDatabase({ onWaitingForOtherTab }).catch((error) => {
    throw asRefusal(error);
  });
  return {
    db,
    files,
    pictures,
    videos,
    digest,
    uuid: () => randomUUID(),
    fetch: request,
    clock: {
      now: () => Date.now(),
      setTimeout: (callback, delay) => setTimeout(callback, delay),
      clearTimeout: (timer) => clearTimeout(timer)
    },
    onBackground: (listener) =>
      AppState.addEventListener("change", (state) => state === "background" && listener()),
    preferences: AsyncStorage,
    secrets,
    network,
    backendUrl,
    lexicon
  };
}
