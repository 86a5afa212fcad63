import assert from "node:assert/strict";
import { test } from "node:test";
import axe from "axe-core";
import { setUpBrowser } from "../support/browserApp.js";
import tourScreens from "../support/tourScreens.js";

const rig = setUpBrowser();

async function findFaults() {
  // Text that is fading in or out has too little contrast for a moment.
  let hasChanged;
  const changes = new MutationObserver(() => (hasChanged = true));
  changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  do {
    hasChanged = false;
    await new Promise((resolve) => setTimeout(resolve, 200));
    await new Promise(requestAnimationFrame);
  } while (hasChanged || document.querySelector('[data-testid="notice"]'));
  changes.disconnect();
  const { violations } = await globalThis.axe.run();
  const faults = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  return document.documentElement.scrollWidth > innerWidth
    ? [...faults, "scrolls sideways"]
    : faults;
}

for (const [language, width, colorScheme] of [
  ["en", 430, "light"],
  ["ar", 320, "dark"]
]) {
  test(`no screen has a serious fault: ${language}, ${width} px, ${colorScheme}`, async (t) => {
    const app = await rig.install(t, {
      locale: language,
      colorScheme,
      viewport: { width, height: 720 },
      staysOnIntro: true,
      beforeLoad: (page) => page.addInitScript(axe.source)
    });
    const faults = [];
    await tourScreens(app, {
      language,
      linkUrl: `${rig.server.url}/a/post`,
      look: async (screen) =>
        faults.push(...(await app.page.evaluate(findFaults)).map((fault) => `${screen}: ${fault}`))
    });
    assert.deepEqual(faults, []);
  });
}
