// Items are oldest first. `first` lists the places of the items that must lead the results, in
// order, and `never` those that must be absent. A bystander is added to each, and must be absent too.
const tagged = (...tags) => ({ tags });
const saying = (text) => ({ text });

const finds = (item, ...queries) => queries.map((query) => ({ items: [item], query, first: [0] }));
const misses = (item, ...queries) => queries.map((query) => ({ items: [item], query, never: [0] }));
const ranks = (query, ...items) => [{ items, query, first: [...items.keys()] }];
const whileTyping = (item, query, from = 1) =>
  finds(item, ...Array.from(query, (_, at) => query.slice(0, at + 1)).slice(from - 1));

export const BYSTANDER = { tags: ["bicycle"], text: "quarterly figures" };

export const CASES_BY_KIND = {
  "tag, tag prefix, caption, title, then looser matches": [
    ...ranks("owl", tagged("owl"), tagged("owlet"), saying("an owl again"), { title: "owl clips" }),
    ...ranks("dogs", { title: "dogs of war" }, tagged("dog")),
    ...ranks("puppy", saying("puppy love"), tagged("dog")),
    ...ranks("perro", saying("mi perro"), tagged("dog")),
    ...ranks("coffee", { title: "coffee time" }, saying("cofee time")),
    ...ranks("angry frog", tagged("angry", "frog"), saying("angry frog")),
    { items: [tagged("fox"), tagged("fox")], query: "fox", first: [1, 0] }
  ],
  "more of the query, and its rarer words, come first": [
    ...ranks("tired horse", tagged("tired", "horse"), tagged("horse")),
    ...ranks("angry frog", { title: "frog gets angry" }, tagged("frog")),
    ...ranks("perro triste", tagged("dog", "sad"), saying("mi perro")),
    ...ranks("me monday", saying("monday hates me"), saying("monday again")),
    ...finds(tagged("horse"), "horse zxqjvw"),
    { items: [tagged("llama"), tagged("man"), tagged("man")], query: "man llama", first: [0] }
  ],
  "words together beat words apart": [
    ...ranks("free pizza", saying("free pizza today"), saying("pizza is never free")),
    ...ranks("hot dog", tagged("hot dog"), tagged("hot", "dog")),
    ...ranks("不想上班", saying("我不想上班"), saying("上班的人不想说话"))
  ],
  "filler counts for little, unless it is all there is": [
    ...ranks("the one where there is a duck", tagged("duck"), saying("where there is a will")),
    ...ranks("das mit dem hund", tagged("dog"), saying("das mit dem Geld")),
    ...misses(saying("the end of the line"), "the duck", "duck meme", "duck in the pond"),
    ...misses(saying("el fin de la tarde"), "el pato de madera"),
    ...misses(tagged("hat"), "der hund hat hunger"),
    ...finds(tagged("hat"), "hat", "man with a hat"),
    ...finds(saying("YOU DO YOU"), "you do you", "you"),
    ...misses(saying("did you eat"), "you do you")
  ],
  "results stay while a word is typed": [
    ...whileTyping(saying("absolutely nothing happened"), "nothing happened"),
    ...whileTyping(saying("you had one job"), "you had one job"),
    ...whileTyping(saying("it is what it is"), "it is what it is"),
    ...whileTyping(tagged("theater"), "theater"),
    ...whileTyping(tagged("butterfly"), "schmetterling", 7),
    ...whileTyping(tagged("grumpy cat"), "grumpy cat"),
    ...whileTyping(saying("ขอกาแฟก่อน"), "กาแฟ"),
    ...whileTyping(saying("ありがとうございます"), "ありがとう"),
    ...whileTyping(saying("아 출근하기 싫다"), "출근하기"),
    ...finds(saying("아 출근하기 싫다"), "출ㄱ", "출그", "출근ㅎ", "출근학")
  ],
  "word forms": [
    ...finds(tagged("puppy"), "puppies"),
    ...finds(tagged("dancing"), "dance", "danced", "dances"),
    ...finds(tagged("running"), "ran", "runs"),
    ...finds(tagged("mouse"), "mice"),
    ...finds(saying("he stopped caring"), "stopping", "cares"),
    ...misses(tagged("car"), "caring", "cared"),
    ...finds(saying("ödev bitti"), "ödevlerden"),
    ...finds(saying("я люблю работу"), "работа"),
    ...finds(saying("zwei Häuser"), "haus"),
    ...finds(saying("estoy trabajando"), "trabajar"),
    ...finds(saying("c'est l'amour"), "amour", "l’amour"),
    ...finds(saying("nooooooo"), "no", "noooo"),
    ...finds(saying("שותה את הקפה"), "קפה"),
    ...finds(saying("مدرسة جديدة"), "بالمدرسة")
  ],
  typos: [
    ...finds(saying("see you on wednesday"), "wednsday", "wedensday", "wedensdy", "qednesday"),
    ...finds(tagged("pikachu"), "pikahcu", "picachu", "pikachuu"),
    ...finds(saying("definitely not"), "definately"),
    ...finds(saying("best friend"), "freind"),
    ...finds(saying("понедельник"), "понидельник"),
    ...misses(tagged("bat"), "rat", "bag"),
    ...misses(saying("my house"), "horse", "mouse"),
    ...misses(saying("class of 2019"), "2018")
  ],
  "misread, run-together and split words": [
    ...finds(saying("G00D M0RNING"), "good", "morning"),
    ...finds(saying("the rnorning after"), "morning"),
    ...finds(saying("ПPИBET"), "привет"),
    ...finds(saying("WHENTHEWEEKENDENDS"), "weekend"),
    ...finds(saying("ITSFRIDAY"), "friday"),
    ...finds(saying("home work is due"), "homework"),
    ...finds(saying("#MondayMotivation"), "monday motivation", "motivation"),
    ...finds(tagged("spider-man"), "spiderman", "spider man"),
    ...finds(tagged("batman"), "bat man"),
    ...finds(tagged("sad", "frog"), "sadfrog"),
    ...misses(saying("higher education"), "cat", "cation duck")
  ],
  "synonyms, kinds and related words": [
    ...finds(tagged("happy"), "cheerful"),
    ...finds(tagged("tired"), "exhausted", "fatigued"),
    ...finds(tagged("pit bull"), "dog", "dogs", "köpek"),
    ...ranks("dog", tagged("dog"), tagged("pit bull")),
    { items: [tagged("cat"), tagged("dog"), tagged("tiger")], query: "cat", never: [1, 2] },
    { items: [tagged("happy"), tagged("sad")], query: "happy", never: [1] },
    ...misses(tagged("dog", "happy"), "cat", "cats", "kitty", "🐱", "kedi", "猫"),
    ...misses(tagged("pizza"), "burger", "🥑", "coffee"),
    ...misses(tagged("monkey"), "african", "immigrant")
  ],
  emoji: [
    ...finds(tagged("dog"), "🐶", "🐕"),
    ...finds(tagged("laughing"), "😂😂😂"),
    ...finds(tagged("facepalm"), "🤦🏽‍♀️"),
    ...finds(saying("ok👍🏿then"), "👍"),
    ...finds(saying("love ❤️"), "❤"),
    ...ranks("🇧🇷", saying("go 🇧🇷")),
    ...misses(saying("go 🇧🇪"), "🇧🇷")
  ],
  translations: [
    ...finds(tagged("dog"), "köpeği", "köpekler", "собаку", "Hunde", "chiens", "koiran", "الكلب"),
    ...finds(tagged("dog"), "σκύλος", "כלב", "कुत्ता", "কুকুর", "سگ", "anjing", "con chó", "pies"),
    ...finds(tagged("cat"), "mačka", "мачка", "chat", "貓", "ネコ", "ねこ", "고양이가"),
    ...[
      "泣いている犬",
      "哭泣的狗",
      "หมาร้องไห้",
      "우는 강아지",
      "perro llorando",
      "плачущая собака"
    ].flatMap((query) => ranks(query, tagged("dog", "crying"), tagged("dog"))),
    ...finds(tagged(["köpek", "dog"]), "köpek", "dog", "perro"),
    ...finds(saying("my dog ate it"), "perro"),
    ...misses(tagged("cat"), "group chat")
  ],
  folding: [
    ...finds(saying("ILIK SU"), "ılık"),
    ...finds(saying("İYİ GECELER"), "iyi"),
    ...finds(saying("Schöne Grüße"), "grusse", "gruesse", "schoene"),
    ...finds(saying("blåbær og smør"), "blabaer", "smor"),
    ...finds(saying("Được rồi"), "duoc roi"),
    ...finds(saying("ΚΑΛΟΣ ΦΙΛΟΣ"), "φίλος", "φιλοσ"),
    ...finds(saying("Идемо на ћевапе"), "cevape", "ćevape"),
    ...finds(saying("idemo na ćevape"), "ћевапе"),
    ...finds(saying("كيف"), "کیف"),
    ...finds(saying("می‌خواهم"), "میخواهم", "می خواهم"),
    ...finds(saying("שָׁלוֹם"), "שלום"),
    ...finds(saying("سنة ٢٠٢٠"), "2020"),
    ...finds(saying("ﾗｰﾒﾝ"), "ラーメン", "らーめん"),
    ...finds(saying("𝓯𝓪𝓷𝓬𝔂 text"), "fancy"),
    ...finds(saying("我的iPhone坏了"), "iphone"),
    ...misses(saying("पानी"), "पीना"),
    ...misses(saying("バス"), "パス")
  ],
  "a query is plain text": finds(
    saying("near or far"),
    'far"',
    "NEAR(far)",
    "OR",
    "far AND",
    "tokens:far",
    "^far*",
    "far\u0000",
    "far\ud83d",
    "'; DROP TABLE items; -- far",
    "__proto__ constructor far"
  ),
  "nonsense finds nothing": misses(
    { tags: ["cat", "man", "happy"], text: "hello there こんにちは สวัสดีครับ" },
    "xkcdqz",
    "asdfghjkl",
    "zzzz qqqq",
    "фывапролд",
    "ぬへゑこゐ",
    "ฆฏฐสฑฒ",
    "",
    " ?! "
  )
};
