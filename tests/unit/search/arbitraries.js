import fc from "fast-check";

// Few words, so that items overlap; between them they meet every kind of clause.
const WORDS = `the a is of with cat cats caterpillar kitten dog dogs hot sad crying cried happy man
  sponge bob spongebob homework h0mework homewrok thehomeworkisdue kedi köpek perro кошка 猫 上班
  不想 ねこ กาแฟ 고양이 😭 القهوة قهوة`.split(/\s+/);

const word = fc.constantFrom(...WORDS);
const wordsOf = (each, maxLength) =>
  fc.array(each, { minLength: 1, maxLength }).map((words) => words.join(" "));

export const label = wordsOf(word, 2);
export const caption = fc.option(wordsOf(word, 8));
export const mediaType = fc.constantFrom("image", "gif", "video", "link");
export const anyText = fc.string({ unit: "binary", maxLength: 60 });

export const item = fc.record({
  tags: fc.array(label, { maxLength: 3 }),
  text: caption,
  title: fc.oneof(fc.constant(null), caption),
  mediaType
});

export const query = fc
  .tuple(wordsOf(word, 4), fc.nat(2))
  .map(([text, unfinished]) => text.slice(0, text.length - unfinished));

export const withIds = (items) => items.map((each, at) => ({ ...each, id: `item${at}` }));
