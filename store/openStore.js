import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { router } from "expo-router";
import { openDevice } from "../platform/device";
import { openServices } from "../services/openServices.js";
import throttle from "../services/throttle.js";
import browsing from "./browsing";
import notice from "./notice";
import preferences, { loadPreferences, selectLanguage } from "./preferences";
import premium, { refreshEntitlement } from "./premium";
import queries, { readAgain, readFirstScreen } from "./queries";
import saving from "./saving";
import selection from "./selection";
import tasks, { selectIsAnyRunning } from "./tasks";

// Each new item moves every tile, so redrawing at the usual pace would slow an import down.
const REREAD_PERIOD_MS = { usual: 200, duringTask: 1000 };

function rereadOnChange(store, events) {
  const reread = () => store.dispatch(readAgain());
  const soon = throttle(reread, REREAD_PERIOD_MS.usual);
  const later = throttle(reread, REREAD_PERIOD_MS.duringTask);
  events.subscribe(() => (selectIsAnyRunning(store.getState()) ? later() : soon()));
}

/** Opens the library, then starts the work that needs the network without waiting for it. */
export default async function openStore({ onWaitingForOtherTab }) {
  const device = await openDevice({ onWaitingForOtherTab });
  const services = await openServices({
    device,
    getLanguage: () => selectLanguage(store.getState()),
    openManageScreen: () => router.push("/subscription")
  });
  const store = configureStore({
    reducer: combineSlices(
      browsing,
      notice,
      preferences,
      premium,
      queries,
      saving,
      selection,
      tasks
    ),
    preloadedState: {
      preferences: await loadPreferences(device.preferences),
      entitlement: services.entitlement.current()
    },
    // The state holds incoming files and abort controllers, which cannot be serialised.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false
      }).concat(queries.middleware),
    // The default batches by animation frame, which holds results back and stops in a hidden tab.
    enhancers: (defaults) => defaults({ autoBatch: { type: "tick" } }),
    devTools: false
  });

  rereadOnChange(store, services.events);
  await store.dispatch(readFirstScreen());

  device.network.onChange(() => store.dispatch(refreshEntitlement()));
  store.dispatch(refreshEntitlement());
  // Fetched now, so that a browser that goes offline later still has the lexicon.
  services.search.prepare();
  services.account.signIn();
  services.tagQueue.start();
  return store;
}
