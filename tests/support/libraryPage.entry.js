// Runs in Chromium: the library on its web twins, with no screens. See libraryPage.js.
import openDatabase from "../../platform/database.web.js";
import digest from "../../platform/digest.web.js";
import files from "../../platform/files.web.js";
import pictures from "../../platform/pictures.web.js";
import request from "../../platform/request.web.js";
import videos from "../../platform/videos.web.js";
import { createEvents } from "../../services/events.js";
import { openLibrary } from "../../services/library/openLibrary.js";
import { indexAllItems } from "../../services/search/searchIndex.js";

globalThis.indexAllItems = indexAllItems;

globalThis.openInPage = async (options = {}) => {
  globalThis.device = {
    db: await openDatabase(options),
    files,
    pictures,
    videos,
    digest,
    uuid: () => crypto.randomUUID(),
    fetch: request,
    clock: {
      now: Date.now,
      setTimeout: setTimeout.bind(globalThis),
      clearTimeout: clearTimeout.bind(globalThis)
    },
    onBackground() {},
    network: { isOnline: async () => navigator.onLine, onChange() {} }
  };
  globalThis.library = await openLibrary({ device: globalThis.device, events: createEvents() });
};
