import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LANGUAGES } from "../../../constants/languages.js";
import { detectLanguage } from "../../../server/tagger/text/detectLanguage.js";

const CAPTIONS = {
  en: "When you wake up and it is still Monday",
  tr: "Uyandığında hâlâ pazartesi olduğunu görünce",
  es: "Cuando te despiertas y todavía es lunes",
  pt: "Quando você acorda e ainda é segunda",
  fr: "Quand tu te réveilles et que c'est encore lundi",
  de: "Wenn du aufwachst und es noch Montag ist",
  it: "Quando ti svegli ed è ancora lunedì",
  nl: "Als je wakker wordt en het nog maandag is",
  pl: "Kiedy się budzisz i nadal jest poniedziałek",
  cs: "Když se probudíš a je pořád pondělí",
  sk: "Keď sa zobudíš a je stále pondelok",
  ro: "Când te trezești și este tot luni",
  hu: "Amikor felébredsz és még mindig hétfő van",
  hr: "Kad se probudiš i još uvijek je ponedjeljak",
  sv: "När du vaknar och det fortfarande är måndag",
  da: "Når du vågner op og det stadig er mandag",
  nb: "Når du våkner opp og det fortsatt er mandag",
  fi: "Kun heräät ja on vieläkin maanantai",
  ca: "Quan et despertes i encara és dilluns",
  el: "Όταν ξυπνάς και είναι ακόμα Δευτέρα",
  ru: "Когда проснулся, а всё ещё понедельник",
  uk: "Коли прокинувся, а досі понеділок",
  bg: "Когато се събудиш и още е понеделник",
  sr: "Кад се пробудиш и још је понедељак",
  ar: "عندما تستيقظ ولا يزال اليوم الاثنين",
  fa: "وقتی بیدار میشی و هنوز دوشنبه است",
  he: "כשאתה מתעורר ועדיין יום שני",
  hi: "जब आप उठते हैं और अभी भी सोमवार है",
  bn: "ঘুম থেকে উঠে দেখি এখনও সোমবার",
  th: "ตื่นมาแล้วยังเป็นวันจันทร์",
  vi: "Khi bạn thức dậy mà vẫn là thứ hai",
  id: "Pas bangun tidur ternyata masih hari Senin",
  ms: "Bila bangun tidur rupanya masih hari Isnin",
  ja: "起きたらまだ月曜日だった",
  ko: "일어났는데 아직 월요일이다",
  zh: "醒来发现还是星期一"
};

test("a short caption is recognised in every language, in capitals too", () => {
  for (const language of LANGUAGES) {
    assert.equal(detectLanguage(CAPTIONS[language]), language);
    assert.equal(detectLanguage(CAPTIONS[language].toUpperCase()), language);
  }
});

test("Serbian in Latin letters is told from Croatian by its words", () => {
  assert.equal(detectLanguage("Kad se probudiš i još uvek nema hleb i kafa"), "sr");
});

test("names, numbers, addresses and lone words give no foreign language", () => {
  const texts = [
    "",
    "2024",
    "Y.O.L.O",
    "Gandalf",
    "Van Halen",
    "BRUH",
    "Pizza",
    "https://www.zeitung.de/heute"
  ];
  for (const text of texts) assert.ok([null, "en"].includes(detectLanguage(text)), text);
});

test("borrowed Latin words do not outweigh another script", () => {
  assert.equal(detectLanguage("Когда Windows update не ждёт"), "ru");
  assert.equal(detectLanguage("我的 iPhone 没电了"), "zh");
});

test("a hint settles a tie but does not overrule the text", () => {
  assert.equal(detectLanguage("最高", "ja"), "ja");
  assert.equal(detectLanguage("Aku tidak makan hari ini", "ms"), "ms");
  assert.equal(detectLanguage(CAPTIONS.en, "nl"), "en");
});

test("any text and hint give a supported language or null", () => {
  const hints = fc.option(fc.constantFrom(...LANGUAGES, "constructor"), { nil: undefined });
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", size: "medium" }), hints, (text, hint) =>
      [null, ...LANGUAGES].includes(detectLanguage(text, hint))
    ),
    { seed: 1 }
  );
});
