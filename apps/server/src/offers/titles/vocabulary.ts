// Words are written as they stand in a tidied title: lower case, without Turkish letters.

const list = (words: string) => words.trim().split(/\s+/);

const inflect = (stems: string, endings: string) =>
  list(stems).flatMap((stem) => ['', ...list(endings)].map((ending) => stem + ending));

// Whole words with their endings, not prefixes: "Bilezikçi" and "Gümüşhane" are shops that sell bars.
const JEWELLERY = inflect(
  `bilezik bilezig bileklik bileklig kolye kupe yuzuk yuzug zincir halhal kelepce gerdanlik kunye
   alyans bros rozet madalyon cerceve tesbih anahtarlik ajda sahmeran charm piercing masallah
   nazarlik
   necklace bracelet pendant ring earring`,
  'i u si su li lu lik luk ler lar leri lari s'
);
const SET_WITH_COINS = list('ceyrekli yarimli tamli altinli gramli ipli ucu');
const OTHER_METALS = list(`gumus silver platin platinum paladyum palladium bakir copper pirinc bronz
  celik titanyum rodyum kalay kursun bizmut cinko aluminyum`);
const IMITATIONS = inflect(
  `kaplama kapli plated yaldiz varak imitasyon replika replica taklit taklid sahte kopya benzeri
   gorunum sekilli seklinde rengi bijuteri oyuncak saka maket dekoratif sus cikolata`,
  'i u li lu si'
);
// "Kutulu" and "kurdeleli" (boxed, with a ribbon) describe real gold, so those forms are not here.
const ACCESSORIES = list(`kutusu kutulari kesesi kilifi kapsulu kabi zarfi yastigi kurdelesi ignesi
  aparati kulpu tutucu standi albumu kasasi kumbara kumbarasi terazi terazisi kalibi poseti bos
  kese saklama`);
const NOT_DELIVERED = list(`hesaba hesabi hesabina hesabiniza dijital sanal kaydi sertifikasi fonu
  ceki epin olmayan`);
const NOT_MINTED = list(`hurda granul toz tozu tel folyo yenilebilir sim boya boyasi maske maskesi
  krem kremi serum serumu sabun sabunu cilek cilegi otu sarisi cay cayi kahve kahvesi`);
const SEVERAL = list('set seti cift ikili uclu dortlu besli onlu');
const OTHER_UNITS = list('kg kilo kilogram kiloluk mg miligram ons onsluk oz ounce ml');

/** Any of these makes a listing something other than one plain bar or coin. */
export const RULED_OUT = new Set([
  ...JEWELLERY,
  ...SET_WITH_COINS,
  ...OTHER_METALS,
  ...IMITATIONS,
  ...ACCESSORIES,
  ...NOT_DELIVERED,
  ...NOT_MINTED,
  ...SEVERAL,
  ...OTHER_UNITS,
]);

/** Coins that are heavier than the Ziynet of the same name, or priced as collectors' pieces. */
export const OTHER_COINS = new Set(
  list(`ata atalira sikke meskuk resat hamit hamid abdulhamit aziz vahdettin osmanli gremse gremese
    ikibucuk ikibucukluk bucukluk beslik besibiryerde sovereign`)
);

/** Words that only the gold trade uses. */
export const TRADE_WORDS = new Set(
  list(`kulce kulcesi ayar milyem ziynet sarrafiye darphane kulpsuz rafineri rafinerisi yatirimlik
    kuyumculuk bullion ingot`)
);

/** Words that may follow "altın" without making a colour of it. Refiners' names are among them. */
export const QUALIFIERS = new Set(
  list(`gr adet eski yeni tarih tarihli kulplu sertifikali paketli faturali hologramli kutulu
    orijinal saf has fiziki ceyrek yarim tam teklik lira iar amr nadir nadirgold ahlatci agakulche
    harem ozbag altinkaynak valcambi pamp argor heraeus`)
);

// prettier-ignore
export const NUMBER_WORDS = new Map(Object.entries({
  ceyrek: 0.25, yarim: 0.5, bucuk: 0.5, tek: 1, bir: 1, iki: 2, ikibucuk: 2.5, uc: 3, dort: 4,
  bes: 5, alti: 6, yedi: 7, sekiz: 8, dokuz: 9, on: 10, onbes: 15, yirmi: 20, yirmibes: 25,
  otuz: 30, kirk: 40, elli: 50, yuz: 100, besyuz: 500, bin: 1000,
}));

export const SYNONYMS = new Map(
  Object.entries({
    gr: 'g gm grm gram grams gramlik grlik',
    ayar: 'k kt karat carat ayarli',
    adet: 'ad adt adetli adetlik tane pcs pieces',
    altin: 'altini',
    ceyrek: 'ceyreklik ceyregi',
    yarim: 'yarimlik',
    teklik: 'tamlik',
    ziynet: 'zinet',
    'gr altin': 'gramaltin',
    'kulce altin': 'kulcealtin',
  }).flatMap(([usual, others]) => list(others).map((other) => [other, usual] as const))
);
