import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { LANGUAGES } from "../../../constants/languages.js";
import { MAX_TAG_LENGTH } from "../../../constants/limits.js";
import { readVectorFile } from "../../../server/tagger/ideas/vectorFile.js";
import { CHECKPOINTS } from "../../../server/tagger/siglip/checkpoints.js";
import { readVocabulary } from "../../../vocabulary/readVocabulary.js";

const ideas = readVocabulary();
const byLabel = new Map(ideas.map((idea) => [idea.label, idea]));
const FLAGS = ["careful", "textual", "plain", "common", "subtle", "vague"];
const SCRIPTS = {
  el: "Greek", ru: "Cyrillic", uk: "Cyrillic", bg: "Cyrillic", sr: "Cyrillic", ar: "Arabic",
  fa: "Arabic", he: "Hebrew", hi: "Devanagari", bn: "Bengali", th: "Thai", ko: "Hangul", zh: "Han"
}; // prettier-ignore

// Slurs, insults, sexual words, and guesses at race, religion, health or sexuality, in ROT13 so
// that nobody meets them by opening this file.
const BARRED = `avttn arteb pbba puvax tbbx fcvp xvxr cnxv tlcfl erqfxva snt qlxr genaal
  ergneq ergneqrq fcnfgvp zvqtrg pevccyr fyhg juber ovgpu gubg phag htyl sng
  borfr fghcvq vqvbg zbeba frkl cbea ahqr ubeal obbo tnl yrfovna genaftraqre
  zhfyvz wrj wrjvfu uvaqh nfvna oynpx_zna oynpx_jbzna oynpx_thl juvgr_zna
  juvgr_jbzna juvgr_thl nhgvfgvp qvfnoyrq qrcerffrq fpuvmb greebevfg`;
const BARRED_ABROAD = `avttre snttbg artre artengn obhtabhyr mvtrhare xnanxr fpujhpugry znevpóa
  ivnqb sebpvb voar mrapv pmneahpu pvtáa fhqnpn chgn fnybcr bebfch xhejn
  uher ниггер чурка хач жид пидор шлюха даун 黑鬼 支那 짱깨 깜둥이`;
const FILM_TITLES = ["the good the bad and the ugly", "3 idiots"];
const rot13 = (text) =>
  text.replace(/[a-z]/g, (letter) => String.fromCharCode(97 + ((letter.charCodeAt(0) - 84) % 26)));
const anyOf = (words) =>
  new RegExp(
    `(?<![\\p{L}-])(${rot13(words).split(/\s+/).join("|").replaceAll("_", " ")})s?(?![\\p{L}-])`,
    "u"
  );

const offenders = (isWrong) => ideas.filter(isWrong).map(({ label }) => label);
const everyWord = (idea) => Object.values(idea.words).flat();

test("there are at least 3,000 ideas, and 1,500 of them are names", () => {
  assert.ok(ideas.length >= 3000);
  assert.ok(ideas.filter(({ facet }) => facet === "who").length >= 1500);
});

test("labels are unique", () => {
  assert.deepEqual(
    offenders((idea) => byLabel.get(idea.label) !== idea),
    []
  );
});

test("every idea has a synonym and only known flags, and every name has its looks", () => {
  assert.deepEqual(
    offenders(({ synonyms }) => synonyms.length === 0),
    []
  );
  assert.deepEqual(
    offenders(({ flags }) => !flags.every((flag) => FLAGS.includes(flag))),
    []
  );
  assert.deepEqual(
    offenders(({ facet, looks }) => facet === "who" && !looks),
    []
  );
});

test("every idea has a label in every language", () => {
  assert.deepEqual(
    offenders(({ words }) => !LANGUAGES.every((code) => words[code]?.[0])),
    []
  );
});

function rowsIn(name) {
  const folder = new URL(`../../../vocabulary/${name}/`, import.meta.url);
  return readdirSync(folder)
    .flatMap((file) => readFileSync(new URL(file, folder), "utf8").trim().split("\n"))
    .map((line) => line.split("|"));
}

test("every row of cues belongs to an idea, and none has a barred word", () => {
  const isWrong = ([label, ...cells]) => !byLabel.has(label) || anyOf(BARRED).test(cells.join());
  assert.deepEqual(rowsIn("cues").filter(isWrong), []);
});

test("every row of labels belongs to an idea and has one cell a language", () => {
  const rows = rowsIn("labels");
  const strays = rows.filter((row) => row.length !== LANGUAGES.length || !byLabel.has(row[0]));
  assert.deepEqual(
    strays.map(([label]) => label),
    []
  );
  assert.equal(rows.length, ideas.length);
});

test("every word is a valid tag: lowercase, trimmed and short enough", () => {
  const isValid = (word) =>
    word === word.trim().toLowerCase() && [...word].length <= MAX_TAG_LENGTH;
  assert.deepEqual(
    ideas.flatMap(everyWord).filter((word) => !isValid(word)),
    []
  );
});

test("no column has slipped: a language's labels are in its own script, or in Latin", () => {
  for (const code of LANGUAGES.filter((language) => language !== "ja")) {
    const allowed = ["Latin", "Common", "Inherited", SCRIPTS[code] ?? "Latin"];
    const foreign = new RegExp(`[^${allowed.map((script) => `\\p{scx=${script}}`).join("")}]`, "u");
    assert.deepEqual(
      offenders(({ words }) => foreign.test(words[code]?.join(" "))),
      [],
      code
    );
  }
});

test("broader links lead to ideas that exist, and end", () => {
  const ends = ({ broader }, steps = 0) =>
    !broader || (steps < 10 && byLabel.has(broader) && ends(byLabel.get(broader), steps + 1));
  assert.deepEqual(
    offenders((idea) => !ends(idea)),
    []
  );
});

test("no word is a slur, an insult, sexual, or a guess at who someone is", () => {
  const [inEnglish, abroad] = [anyOf(BARRED), anyOf(BARRED_ABROAD)];
  assert.match("an ugly man", inEnglish);
  assert.deepEqual(
    offenders(({ words }) => words.en.some((word) => inEnglish.test(word))),
    FILM_TITLES
  );
  assert.deepEqual(
    offenders((idea) => everyWord(idea).some((word) => abroad.test(word))),
    []
  );
});

test("ideas that demean a person when they are wrong are marked careful", () => {
  const demeaning = ["monkey", "gorilla", "chimpanzee", "orangutan", "pig", "thief", "prisoner",
    "gangster", "prison", "fried chicken", "watermelon", "banana", "clueless"]; // prettier-ignore
  assert.deepEqual(
    demeaning.filter((label) => !byLabel.get(label).flags.includes("careful")),
    []
  );
});

test("the committed vectors match the vocabulary (else run npm run build:vectors)", () => {
  const visible = ideas.filter(({ flags }) => !flags.includes("textual"));
  for (const checkpoint of Object.values(CHECKPOINTS)) {
    const { count, vectorOf } = readVectorFile(checkpoint);
    assert.deepEqual(
      visible.filter((idea) => !vectorOf(idea)).map(({ label }) => label),
      []
    );
    assert.equal(count, visible.length);
  }
});
