import { createAccount } from "./account/createAccount.js";
import { createSandboxBilling } from "./billing/createSandboxBilling.js";
import { openEntitlement } from "./billing/openEntitlement.js";
import { createEvents } from "./events.js";
import { openLibrary } from "./library/openLibrary.js";
import { createSearch } from "./search/createSearch.js";
import { createTagQueue } from "./tagging/createTagQueue.js";

/** Wires every service to one device. Nothing here waits for the network. */
export async function openServices({ device, getLanguage, openManageScreen }) {
  const events = createEvents();
  const library = await openLibrary({ device, events });
  const account = createAccount({ device });
  const billing = createSandboxBilling({ ...device, openManageScreen });
  const entitlement = await openEntitlement({ ...device, billing });
  const tagQueue = createTagQueue({
    device,
    events,
    library,
    account,
    getLanguage,
    getModelTier: entitlement.modelTier
  });

  async function deleteAllData() {
    await tagQueue.stop();
    try {
      await library.eraseEverything();
      await entitlement.forget();
      await account.deleteAccount();
    } finally {
      tagQueue.start();
    }
  }

  const search = createSearch({ ...device, getLanguage });
  return {
    device,
    events,
    library,
    search,
    account,
    billing,
    entitlement,
    tagQueue,
    deleteAllData
  };
}
