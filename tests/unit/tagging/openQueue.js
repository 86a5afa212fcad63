import { createAccount } from "../../../services/account/createAccount.js";
import { createEvents } from "../../../services/events.js";
import { openLibrary } from "../../../services/library/openLibrary.js";
import { createTagQueue } from "../../../services/tagging/createTagQueue.js";
import { plainJpeg } from "../../support/apiClient.js";
import { openScriptedDevice, settle } from "../account/scriptedDevice.js";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export const tagged =
  (labels = ["cat"], fields = {}) =>
  ({ body }) =>
    Response.json({
      language: "en",
      extractedText: "",
      modelTier: body.get("tier"),
      truncated: false,
      tags: labels.map((label) => ({ label, language: "en", labelEn: label, confidence: 0.9 })),
      ...fields
    });

/**
 * A started queue over a real library, with a scripted backend. An item's one frame is not read
 * from disk, so nothing here takes real time, and the item's title tells its requests apart.
 */
export async function openQueue(t) {
  const scripted = await openScriptedDevice(t, () => world.queue.stop());
  const { device, backend, clock } = scripted;
  const { db } = device;
  const events = createEvents();
  const library = {
    ...(await openLibrary({ device, events })),
    withFrames: (item, work) => work([new Blob([plainJpeg])])
  };
  await library.tidied;
  let itemCount = 0;

  const world = {
    ...scripted,
    events,
    library,
    tier: "standard",
    answer: (answer) => (backend.answers["/tag"] = answer),
    asked: () => backend.callsTo("/tag").map(({ body }) => body.get("linkTitle")),

    /** Makes requests wait. Each entry of the result answers one of them when called. */
    hold() {
      const held = [];
      world.answer(
        (init) =>
          new Promise((done) => held.push((answer = tagged()) => (done(answer(init)), settle())))
      );
      return held;
    },

    async add({ count = 1, isBacklog = count > 1, mediaType = "image", hasTitle = true } = {}) {
      const ids = Array.from({ length: count }, () => `item-${++itemCount}`);
      await db.transaction(async (tx) => {
        for (const id of ids) {
          await tx.run(
            "INSERT INTO items (id, fingerprint, mediaType, linkTitle, createdAt) VALUES (?, ?, ?, ?, ?)",
            [id, id, mediaType, hasTitle ? id : null, clock.now()]
          );
          await tx.run(
            "INSERT INTO tagJobs (itemId, queuedAt, nextTryAt, isBacklog) VALUES (?, ?, ?, ?)",
            [id, clock.now(), clock.now(), Number(isBacklog)]
          );
        }
      });
      events.emit({ type: "itemsAdded", ids });
      await settle();
      return ids;
    },

    /** How many items are in each state, as in `{ "pending 0": 2, "failed 3": 1 }`. */
    async states() {
      await settle();
      const rows = await db.all(
        "SELECT tagStatus || ' ' || tagAttempts AS state, COUNT(*) AS n FROM items GROUP BY state"
      );
      return Object.fromEntries(rows.map(({ state, n }) => [state, n]));
    },

    async labels(id) {
      await settle();
      return (await library.getItem(id)).tags.map(({ label }) => label).sort();
    },

    async launch() {
      await world.queue?.stop();
      world.queue = createTagQueue({
        device,
        events,
        library,
        account: createAccount({ device }),
        getModelTier: () => world.tier,
        getLanguage: () => "tr"
      });
      await world.queue.start();
    }
  };
  world.answer(tagged());
  await world.launch();
  return world;
}
