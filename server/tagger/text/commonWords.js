// Model-written: each language's most frequent words, and those that set it apart from its nearest
// relative. Letter statistics alone cannot tell short captions in related languages apart.
const SERBO_CROATIAN = `i u je da se na ne za sam su od sa a ali ili kad kada kao samo sve ja ti mi on
  ona smo si ste će ću bi nije nisam to ovo što šta kako zašto još već sad sada opet danas moj moja
  tvoj me te ga mu nema ima treba mogu može hoću bio bila kaže ništa nešto jedan dan koji ako jer`;
const MALAY_AND_INDONESIAN = `yang dan di ke dari ini itu tidak ada aku saya kamu dia kita kami mereka
  untuk dengan sudah belum lagi juga tapi kalau apa siapa kenapa mana jadi akan masih baru semua
  satu orang hari makan tidur pergi jangan bukan dulu sampai pun lah terus sendiri punya buat tetap habis pakai selalu`;
const DANISH_AND_NORWEGIAN = `og i jeg det er en et at til på som med han hun de vi du ikke har var for
  om men så den der når kan skal vil min mit din fra alle bare hvor hvorfor da dag her`;

const WORDS = {
  en: `the a an and or but of to in on at for with from by is are was were be been am i you he she it
    we they me my your his her our their this that these what when who why how not no yes don't can't
    i'm it's you're do does did have has had will would can just like so all if get got go one out up
    about know now there then than too very good day time people never always oh ok nobody want need
    lol omg wtf`,
  tr: `bir ve bu şu ne ben sen biz o da de mi mı mu için ile ama çok daha gibi kadar var yok değil her
    hiç en sonra önce şey beni bana seni sana benim senin neden nasıl diye zaman yine artık bile
    olan oldu evet hayır bugün yarın şimdi sadece`,
  es: `el la los las un una de del y o que en es son por para con sin no sí me te se mi tu su yo lo le
    al pero como cuando qué más muy ya hay está estoy estás soy eres tengo todo nada este esta eso
    hoy ahora solo porque también hasta fue`,
  pt: `o a os as um uma de do da dos das e ou que em no na é são por para pra com sem não sim me te se
    meu minha seu sua eu você vc ele ela ao mas como quando mais muito já tem está tá estou sou tudo
    nada isso esse essa hoje agora só porque também até foi vai`,
  fr: `le la les un une de du des et ou que qui en est sont pour avec sans ne pas oui non je tu il elle
    on nous vous me te se mon ma mes ton ta son moi toi au mais comme quand plus très c'est j'ai suis
    tout rien ce cette ça dans sur fait`,
  de: `der die das den dem ein eine einen und oder dass in im ist sind für mit ohne nicht kein ja nein
    ich du er sie es wir ihr mich mir dich dir mein meine dein zu zum auf von aber wie wenn was wer
    warum mehr sehr schon noch nur auch hat habe bin bist war heute jetzt man`,
  it: `il lo la i gli le un una di del della e o che in nel è sono per con senza non sì mi ti si ci mio
    mia tuo io tu lui lei al alla ma come quando più molto già ho hai ha sei tutto niente questo oggi
    ora solo perché anche cosa`,
  nl: `de het een en of dat die in is zijn voor met zonder niet geen ja nee ik je jij hij ze wij we mij
    mijn jouw te op van aan naar maar als wanneer wat wie waarom meer heel al nog ook heb heeft ben
    was vandaag nu er dit weer`,
  pl: `i w z na do że się nie tak to jest są ja ty on ona my mnie mi cię mój moja twój ale jak kiedy gdy
    co kto dlaczego czy już jeszcze tylko też mam ma jestem był dziś teraz po od za dla bardzo nic`,
  cs: `a v s z na do že se si ne ano to je jsou jsem jsi jsme já ty on mě mi tě můj moje ale jak když co
    kdo proč už ještě jen taky mám má byl dnes teď po od za pro nic který jako není něco zase nebo`,
  sk: `a v s z na do že sa si nie áno to je sú som sme ja ty on ma mi ťa môj moja ale ako keď čo kto
    prečo už ešte len iba aj tiež mám má bol dnes teraz po od za pre nič ktorý niečo zase alebo`,
  ro: `și şi în la de pe cu din un o că să nu da e este sunt eu tu el ea noi mă te se îmi meu mea dar
    cum când ce cine mai foarte deja doar am ai are fost azi acum după pentru tot nimic care asta`,
  hu: `a az egy és vagy hogy nem igen is van vagyok volt én te ő mi ez de mint amikor ha mit ki miért már
    még csak meg el nagyon ma most után minden semmi nincs kell lesz itt megint`,
  hr: `${SERBO_CROATIAN} tko netko nitko gdje ovdje uvijek vrijeme prije poslije lijepo dijete djeca cijeli
    dvije tjedan mjesec kruh kava kavu tisuću točno također htio vidio čovjek jučer sat vlak`,
  sr: `${SERBO_CROATIAN} ko neko niko gde ovde uvek vreme pre posle lepo dete deca ceo dve nedelja mesec
    hleb kafa kafu hiljadu tačno takođe hteo video čovek juče voz bre`,
  sv: `och i jag det är en ett att till på som med han hon de vi du inte har var för om men så den där
    när kan ska vill min mitt din från alla bara vad varför mig dig sig av nu här igen idag något`,
  da: `${DANISH_AND_NORWEGIAN} af mig dig sig hvad noget nogen ud op efter nu igen
    blev bliver lidt meget havde være været jer hende os kun lige sagde gøre gør får tage mod altid aldrig`,
  nb: `${DANISH_AND_NORWEGIAN} å nå igjen av meg deg seg hva noe noen ut opp etter ble blir litt mye hadde være vært
    dere henne oss mitt ditt sa gjøre gjør får ta mot alltid aldri ei inn`,
  fi: `ja on ei se että en et olen olet oli minä sinä hän me mä sä mun sun minun kun mutta jos niin kuin
    mitä miksi kuka vain jo vielä nyt tänään taas kaikki tämä ole myös sitten aina`,
  ca: `el la els les un una de del dels i o que en és són per amb sense no sí em et es meu meva teu jo tu
    ho hi al però com quan què més molt ja ha he està estic soc sóc tinc tot res aquest això avui ara
    només perquè també fins vaig va`,
  vi: `và là của có không tôi bạn anh em mình một này đó cho với khi thì mà đã đang sẽ được rồi gì người
    đi làm cái như rất quá nhưng cũng vẫn`,
  id: `${MALAY_AND_INDONESIAN} bisa nggak gak ga enggak gue gua lu lo aja saja banget udah mau karena kok sih
    dong deh nih gimana kayak bilang pas uang mobil kantor kamar sepeda besok kemarin sore pengen
    ingin cuma malah ternyata bikin lihat liat ketika saat kapan tau teman sebentar butuh
    coba kabar paham pikir senin jumat obat toko kulkas gratis bapak`,
  ms: `${MALAY_AND_INDONESIAN} boleh tak takde nak je sahaja sangat dah mahu kerana sebab ni tu kat dekat
    macam cakap bila duit wang kereta pejabat bilik basikal esok semalam petang awak kau korang tengok
    rupanya kawan sekejap kejap cuba khabar faham fikir isnin jumaat ubat kedai percuma mak ialah
    betul tau jom sikit pula pulak balik lepas kena`,
  ru: `и в не на я что он она с как а то это все всё но ты мы вы они меня мне тебя когда если только уже
    еще ещё нет да был была будет есть очень почему кто где сегодня сейчас чтобы из от по за мой у`,
  uk: `і й в у не на я що він вона з як а то це все але ти ми ви вони мене мені тебе коли якщо тільки
    вже ще ні так був була буде є дуже чому хто де сьогодні зараз щоб від по за мій та до`,
  bg: `и в не на аз че той тя с със като а то това всичко но ти ние вие те ме ми когато ако само вече
    още да беше ще е са съм си се много защо кой къде днес сега какво от по за моя ли няма има`,
  ar: `في من على إلى الى عن مع هذا هذه أن ان لا ما لما أنا انا أنت انت هو هي كل كان التي الذي اللي يا لي لم ثم`,
  fa: `در از به با که را رو این آن اون است هست نیست من تو ما یه یک برای وقتی ولی اما هم چی چرا شد بود کن می`
};

const CYRILLIC_SERBIAN = `и у је да се на не за сам су од са а али или кад када као само све ја ти ми он
  она смо си ће ћу би није то ово што шта како зашто још већ сад данас мој ме нема има`;

export const COMMON_WORDS = Object.fromEntries(
  Object.entries({ ...WORDS, sr: `${WORDS.sr} ${CYRILLIC_SERBIAN}` }).map(([language, words]) => [
    language,
    new Set(words.split(/\s+/))
  ])
);
