// Redraws docs/screens.png: the built web app, with our own drawings tagged by the real models.
import sharp from "sharp";
import { launchBrowser, PHONE, WEB_DIR } from "../tests/support/browser.js";
import { drawGif, drawMeme } from "../tests/support/drawMeme.js";
import driveApp from "../tests/support/driveApp.js";
import { startServer } from "../tests/support/startServer.js";

const NOTICE_MS = 3000;

const memes = await Promise.all([
  drawMeme("pizza", "DIET STARTS", "TOMORROW"),
  drawMeme("frog", "NO THOUGHTS", "JUST POND"),
  drawMeme("cat", "I HEARD THE FRIDGE"),
  drawMeme("coffee", "BUGÜN PAZARTESİ"),
  drawMeme("dog", "DID YOU SAY WALK"),
  drawGif("crying", "frog"),
  drawMeme("crying", "THE BUILD FAILED"),
  drawMeme("coffee", "FIRST COFFEE", "THEN QUESTIONS"),
  drawMeme("cat", "YOU SAID SOON", "AN HOUR AGO")
]);

const [server, browser] = await Promise.all([startServer({ webDir: WEB_DIR }), launchBrowser()]);
const page = await browser.newPage({ ...PHONE, viewport: { width: 390, height: 720 } });
page.setDefaultTimeout(120_000);
const app = driveApp(page);
const screens = [];
const capture = () =>
  page.waitForTimeout(NOTICE_MS).then(async () => screens.push(await page.screenshot()));

await page.goto(server.url);
await app.start();
await app.importFiles(...memes);
await app.untilTagged(memes.length);
await capture();
await app.search("gato");
await capture();
await app.openTile();
await capture();

await sharp(screens, { join: { across: screens.length, shim: 16, background: "#E4D8CE" } })
  .png({ palette: true })
  .toFile("docs/screens.png");
await Promise.all([browser.close(), server.close()]);
