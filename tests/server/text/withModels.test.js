import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { after, before, describe, it } from "node:test";
import { compareTexts } from "../../../bench/text/measures.js";
import { modelsDirectory } from "../../../server/modelsDirectory.js";
import { createTextReader } from "../../../server/tagger/text/createTextReader.js";
import { TEXT_MODEL_FILES } from "../../../server/tagger/text/modelFiles.js";
import { itReadsLatinText } from "./anyReader.js";
import { drawCaptions, drawFrame, hasFontFor } from "./drawText.js";

const modelsDir = modelsDirectory();
const hasModels = TEXT_MODEL_FILES.every(({ path }) => existsSync(join(modelsDir, path)));
const skip = !hasModels && "MODELS_DIR lacks the text models; .ci/test-models fetches them";

const IN_INTER = {
  tr: ["Bugün çok yoruldum", "Yarın işe gitmem"],
  ro: ["NU AM MAI VĂZUT", "AȘA CEVA"],
  vi: ["Hôm nay trời đẹp quá", "Nhưng tôi phải đi làm"],
  ru: ["КОГДА ПРИШЁЛ ДОМОЙ", "А ЕДЫ УЖЕ НЕТ"],
  uk: ["Коли їдеш додому", "і забув свої ключі"],
  sr: ["Када дођеш кући", "а ручка више нема"],
  el: ["ΟΤΑΝ ΕΙΝΑΙ ΔΕΥΤΕΡΑ", "ΚΑΙ ΔΕΝ ΕΧΕΙΣ ΚΑΦΕ"]
};
const IN_OTHER_FONTS = {
  ar: ["عندما تصل إلى البيت", "ولا تجد الطعام"],
  fa: ["وقتی به خانه میرسی", "و چیزی برای خوردن نیست"],
  he: ["כשאתה מגיע הביתה", "ואין שום דבר במקרר"],
  hi: ["जब आप घर आते हैं", "और खाना नहीं मिलता"],
  bn: ["যখন তুমি বাড়ি ফিরে আসো", "আর খাবার থাকে না"],
  th: ["เมื่อกลับถึงบ้าน", "แล้วไม่มีอะไรกิน"],
  ko: ["집에 돌아왔는데", "먹을 것이 하나도 없다"],
  ja: ["家に帰ったのに", "ご飯がありません"],
  zh: ["回到家才发现", "冰箱已经空了"]
};

describe("the text reader with every model", { skip }, () => {
  let reader;
  before(async () => {
    reader = await createTextReader({ modelsDir, threads: 2 });
  });
  after(() => reader.close());
  const read = async (frame) => reader.read([await frame]);

  itReadsLatinText(() => reader);

  it("has no unreadable script", () => assert.deepEqual(reader.unreadableScripts, []));

  for (const [language, captions] of Object.entries({ ...IN_INTER, ...IN_OTHER_FONTS })) {
    const lacksFont = language in IN_OTHER_FONTS && !hasFontFor(language);
    it(`reads ${language} without a hint`, { skip: lacksFont && "no Noto font" }, async () => {
      const result = await read(drawCaptions(...captions));
      assert.ok(compareTexts(captions.join("\n"), result.text).pairRecall >= 0.85, result.text);
      assert.equal(result.language, language);
    });
  }

  it("reads two scripts in one picture and in one line", async () => {
    const frame = drawFrame([
      { text: "Когда Windows решил обновиться", y: 0.2, size: 36 },
      { text: "Please wait for your turn", y: 0.8, size: 36 }
    ]);
    assert.equal(
      (await read(frame)).text,
      "Когда Windows решил обновиться\nPlease wait for your turn"
    );
  });

  it("tells Cyrillic capitals from their Latin twins", async () => {
    for (const text of ["ТАК ВОТ ОНО КАК", "TAKE ME BACK"]) {
      assert.equal((await read(drawFrame([{ text }]))).text, text);
    }
  });

  it("reads sloping and sideways lines", async () => {
    for (const turn of [-15, 90, 270]) {
      assert.equal(
        (await read(drawFrame([{ text: "handle with care", turn }]))).text,
        "handle with care"
      );
    }
  });
});
