const DANISH_AND_NORWEGIAN = "e en et er ene erne ens ets ede ende te t s a";
const INDONESIAN_AND_MALAY = "nya kan an i ku mu lah";

/** Inflectional endings. Two words are forms of one if they differ only in these. */
export const ENDINGS = {
  tr: `lar ler ı i u ü yı yi yu yü a e ya ye da de ta te dan den tan ten ın in un ün nın nin nun
    nün ım im um üm m sı si su sü la le yla yle lı li lu lü mak mek ıyor iyor uyor üyor yor an en
    yan yen dı di du dü tı ti tu tü mış miş muş müş acak ecek ken`,
  es: `s es o a os as e ar er ir ando iendo ado ada ados adas ido ida idos idas an en amos aba ía
    ió ito ita itos itas arse ándose`,
  pt: `s es o a os as e ar er ir ando endo indo ado ada ados adas ido ida am em ou eu ava inho
    inha ão ões ães`,
  fr: "s x e es er ir re é ée és ées ent ant ante ez ons ait ais aient eux euse al aux",
  de: "e en er es em n s t st te ten et end ende ender endes in innen chen",
  it: "o a i e are ere ire ando endo ato ata ati ate ito ita uto ano ono ava iamo ino ina hi he",
  nl: "e en s t te de ten den end ende je jes tje tjes",
  pl: `a e i o u y ę ą em om ów ami ach ie owi ego emu ej ych ymi ym ać ić eć yć ał ała ił iła
    ący ąca ące ają ek ka ki ku kiem`,
  cs: "a e i o u y em ou ů ům ami ách ích ovi ové ého ému ých ým at it et ovat uje al ala ící ají",
  sk: "a e i o u y om ou ov am ami ách och ovi ého ému ej ých ým ať iť ovať uje al ala úci úca",
  ro: "a ă e i u ul ului ele ile le lor ilor elor ii ei uri ea ând ind ează ește at ată",
  hu: `k ok ek ak t ot et at ban ben ba be nak nek val vel ra re on en n ból ből ról ről tól től
    hoz hez a e ja je m om em ni ik ó ő os es as ás és`,
  hr: "a e i o u om em ama ima ovi ova og oj ih im ati iti eti ao io ala ila aju",
  sv: "a e en et er ar or arna erna orna na n t r s ade ande ende de te",
  da: DANISH_AND_NORWEGIAN,
  nb: DANISH_AND_NORWEGIAN,
  fi: `a ä n t i e en in an ssa ssä sta stä lla llä lta ltä lle na nä ksi ta tä ja jä ni si nsa
    va vä ee aa nen sen set sta`,
  ca: "s a es os e ar er ir re ant ent int at ada ats ades it ida en",
  el: "ος ο ου οι ων ους α ας ες η ης ι ια ιου ω ει εις ουν ουμε αει ε οντας ικο ακι",
  ru: `а я о е и ы у ю ь ой ей ом ем ов ев ам ям ами ями ах ях ый ий ая яя ое ее ые ие ого его ому
    ую ым им ых их ть ать ять еть ить ет ит ут ют ат ят ает ают ешь ишь л ла ли ал ала ил ила ться
    ется ится ик ющий ущий ящий ющая ущая ящая ающий`,
  uk: `а я о е і и у ю ь ою ею ом ем ів ам ами ах ові ий ій ого ому им их ої ти ати ити є ає ить
    ать ять ють ав ала ив ила ться ється ик`,
  bg: "а я о е и ът ят та то те ата ото ите ове ия ият ен на но ни ам аш ат ащ ещ ящ ал ала",
  sr: "а е и о у ом ем ама има ови ова ог ој их им ати ити ети ао ио ала ила ају",
  ar: "ة ات ون ين ان ي ه ها هم نا ك تي وا ت ا",
  fa: "ها های ان ی م ت ش ه ند یم ید ن",
  he: "ים ות ה ת י ו נו תי",
  hi: "ा े ी ों ें ियां ियों ता ती ते ना ने कर या",
  bn: "টা টি রা ের র কে তে ে গুলো দের ছে া",
  id: INDONESIAN_AND_MALAY,
  ms: INDONESIAN_AND_MALAY
};

/** Languages that stack one ending on another. */
export const STACKING_LANGUAGES = ["tr", "fi", "hu"];

export const ENGLISH_IRREGULARS = `man:men woman:women child:children person:people mouse:mice
  goose:geese foot:feet tooth:teeth knife:knives wolf:wolves elf:elves wife:wives leaf:leaves
  life:lives die:dying lie:lying tie:tying run:ran sit:sat eat:ate:eaten drink:drank sleep:slept
  fall:fell:fallen fly:flew:flown think:thought fight:fought hold:held hide:hid:hidden
  break:broke:broken drive:drove:driven ride:rode:ridden sing:sang:sung swim:swam stand:stood
  throw:threw:thrown catch:caught buy:bought steal:stole:stolen wake:woke:woken wear:wore:worn
  write:wrote:written speak:spoke:spoken say:said tell:told see:saw:seen go:went:gone:goes:going
  come:came give:gave:given take:took:taken make:made find:found lose:lost win:won pay:paid
  forget:forgot:forgotten know:knew:known feel:felt leave:left meet:met shoot:shot bite:bitten
  freeze:froze:frozen shake:shook:shaken teach:taught weep:wept get:got:gotten bring:brought`
  .split(/\s+/)
  .map((forms) => forms.split(":"));
