import assert from "node:assert/strict";
import { it } from "node:test";
import { drawCaptions, drawFrame, outlined, subtitle } from "./drawText.js";

/** What holds with or without the optional models. `readerOf()` gives the open reader. */
export function itReadsLatinText(readerOf) {
  const read = async (frames, options) => readerOf().read(await Promise.all(frames), options);
  const linesOf = async (...frames) => (await read(frames)).text.split("\n");

  it("reads outlined capitals over scenery, and says where they are", async () => {
    const { text, language, boxes } = await read([
      drawCaptions("WHEN THE BUS LEAVES", "ONE MINUTE EARLY")
    ]);
    assert.equal(text, "WHEN THE BUS LEAVES\nONE MINUTE EARLY");
    assert.equal(language, "en");
    const holds = (y) => boxes[0].some(({ top, height }) => top < y - 12 && top + height > y + 12);
    assert.deepEqual([54, 270, 486].map(holds), [true, false, true]);
  });

  it("reads yellow subtitles", async () => {
    const frame = drawFrame([subtitle("We should have turned left", 0.88)], { ground: "scenery" });
    assert.deepEqual(await linesOf(frame), ["We should have turned left"]);
  });

  it("reads light on dark, and a line that fills its frame", async () => {
    const line = { text: "MAYBE LATER", colour: "white", font: "bold", size: 56 };
    const frame = drawFrame([line], { width: 420, height: 70, ground: "black" });
    assert.deepEqual(await linesOf(frame), ["MAYBE LATER"]);
  });

  it("reads the largest frame that the server accepts", async () => {
    const frame = drawFrame([{ text: "BIG NEWS", y: 0.8, size: 120 }], {
      width: 2048,
      height: 2048
    });
    assert.deepEqual(await linesOf(frame), ["BIG NEWS"]);
  });

  it("reads side-by-side captions one at a time", async () => {
    const frame = drawFrame([
      { text: "What they", x: 0.25, y: 0.2 },
      { text: "What they", x: 0.75, y: 0.2 },
      { text: "ordered", x: 0.25, y: 0.29 },
      { text: "received", x: 0.75, y: 0.29 }
    ]);
    assert.deepEqual(await linesOf(frame), ["What they", "ordered", "What they", "received"]);
  });

  it("reads a chat's slices in order, and their overlap once", async () => {
    const messages = [
      "who took my charger",
      "not me this time",
      "check the kitchen",
      "found it thanks"
    ];
    const slice = (texts) =>
      drawFrame(
        texts.map((text, i) => ({ text, size: 20, x: i % 2 ? 0.65 : 0.35, y: 0.1 + 0.38 * i })),
        { width: 420, height: 1024 }
      );
    assert.deepEqual(
      await linesOf(slice(messages.slice(0, 3)), slice(messages.slice(2))),
      messages
    );
  });

  it("leaves out watermarks", async () => {
    const frame = drawFrame([
      { text: "Monday again", y: 0.3, size: 56 },
      { text: "imgflip.com", x: 0.1, y: 0.97, size: 18 },
      { text: "@dailylaughs", x: 0.85, y: 0.96, size: 20 }
    ]);
    assert.deepEqual(await linesOf(frame), ["Monday again"]);
  });

  it("finds nothing in pictures without text, whatever their shape", async () => {
    const flat = (width, height) => ({ data: Buffer.alloc(width * height * 3, 90), width, height });
    for (const frame of [
      drawFrame([], { ground: "scenery" }),
      flat(1, 1),
      flat(2048, 2),
      flat(3, 1024)
    ]) {
      assert.deepEqual(await read([frame]), { text: "", language: null, boxes: [[]] });
    }
    assert.deepEqual(await read([]), { text: "", language: null, boxes: [] });
  });

  it("stops when aborted, and reads the next item as usual", async () => {
    const frame = await drawFrame([outlined("STILL WORKING", 0.5)], { ground: "scenery" });
    const controller = new AbortController();
    const reading = readerOf().read([frame], { signal: controller.signal });
    controller.abort();
    await assert.rejects(reading, { name: "AbortError" });
    assert.deepEqual(await linesOf(frame), ["STILL WORKING"]);
  });

  it("keeps apart the items that it reads at once", async () => {
    const texts = ["first picture", "second picture"];
    const results = await Promise.all(texts.map((text) => linesOf(drawFrame([{ text }]))));
    assert.deepEqual(results.flat(), texts);
  });
}
