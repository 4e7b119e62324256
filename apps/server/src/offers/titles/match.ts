import {
  GOLD_PRODUCTS,
  PRODUCT_KEYS,
  type ProductKey,
  type SellerOffer,
} from '@kesedar/core/offer';
import { uniq } from 'es-toolkit';
import { tidyTitle } from './tidy';
import { OTHER_COINS, QUALIFIERS, RULED_OUT, TRADE_WORDS } from './vocabulary';

type TitleMatch = Pick<SellerOffer, 'productKey' | 'variant'>;
type TitleFacts = ReturnType<typeof factsOf>;

const LONGEST_TITLE = 300;

/** A shop's name, a free extra, a payment offer and a mint year say nothing of what is sold. */
const ASIDES = [
  /^[a-z]+ (?=kuyum|mucevher)/g,
  /\b(?:kutusu|kesesi|sertifikasi) (?:ile|hediyeli|dahil|icinde)\b|\+ hediye.*/g,
  /\bhavale (?:ile|eft|fiyat|indirim)[a-z]*/g,
  /\b(?:19|20)\d\d\b(?<!2000)|\b\d+ yil\b/g,
];
const FINENESS = /\b(?:0\.|)(9999|99\.\d+|99[59]|91[67]|875|750|585|333)[\d./]*(?: lik| luk|)\b/g;
const WEIGHT = /([\d./]+) gr\b/g;
const CARAT = /(\d+) ayar\b/g;
const COUNT =
  /(?<![\d.])(\d+|2\.5) (?:adet|paket|parca|x|l[iu]k?|ceyrek|yarim|tam altin)\b|\b(?:x|adet) (\d+)(?![\d.]| gr\b| ayar\b)/g;
const RULED_OUT_PHRASES =
  /\b(?:ikinci|2) el\b|\baltin (?:havale|transfer|suyu|renk)|\+ (?:[\d.]+ gr|ceyrek|yarim|tam)\b|\d \+ \d|\b(?:iki|uc|dort|bes|on) (?:ceyrek|yarim|tam)\b/;
const GOLD_BY_NAME =
  /\b(?:gr|has|ceyrek|yarim|tam) altin\b|\btarihli (?:ceyrek|yarim|tam)\b|\bgold bar\b/;

// "Tam" also means "exactly" and "fully", so it names the coin only among a coin's words.
const COIN_NAMES: [ProductKey, RegExp][] = [
  ['quarter-coin', /\bceyrek\b/],
  ['half-coin', /\byarim\b/],
  [
    'full-coin',
    /\bteklik\b|\bziynet (?:tam|lira|birlik)\b|\btam(?:$| (?:altin|ziynet|lira|birlik|eski|yeni|kulp|sarrafiye|darphane|cumhuriyet|22 ayar|7|1 adet))/,
  ],
];

const figures = (text: string, pattern: RegExp) =>
  uniq(Array.from(text.matchAll(pattern), (match) => Number(match[1] ?? match[2])));

function factsOf(title: string) {
  const marks: number[] = [];
  const words = ASIDES.reduce((text, aside) => text.replace(aside, ''), tidyTitle(title))
    .replace(FINENESS, (_, digits: string) => {
      marks.push(Number(`0.${digits.replace('.', '')}`));
      return 'milyem';
    })
    .split(' ')
    .filter(Boolean);
  const text = words.join(' ');
  const carats = [...figures(text, CARAT), ...marks.map((mark) => Math.round(mark * 24))];
  return { words, text, carats, fineness: marks[0], weights: figures(text, WEIGHT) };
}

/** Turkish puts the noun last: "altın 5 gr" is gold, and "altın susam 50 gr" is sesame. */
function isAboutGold({ words, text }: TitleFacts) {
  if (words.some((word) => TRADE_WORDS.has(word)) || GOLD_BY_NAME.test(text)) return true;
  const noun = words.findLastIndex((word) => /^(?:altin|ceyrek|yarim|tam|teklik)$/.test(word));
  return (
    noun >= 0 && words.slice(noun + 1).every((word) => QUALIFIERS.has(word) || /^\d/.test(word))
  );
}

function matchCoin(productKey: ProductKey, facts: TitleFacts): TitleMatch | undefined {
  const { words, carats, weights } = facts;
  const grams = Number(GOLD_PRODUCTS[productKey].grams);
  // Dealers call the full Ata coin "Cumhuriyet", while a "Cumhuriyet çeyrek" is the usual quarter.
  const isAtaByName =
    productKey === 'full-coin' &&
    words.includes('cumhuriyet') &&
    !words.includes('ziynet') &&
    weights.length === 0;
  // A title may give the fine weight, 8% less. An Ata coin weighs 3% more.
  const weighsRight = weights.every((weight) => weight > grams * 0.9 && weight < grams * 1.015);
  const isOtherSeries = isAtaByName || words.some((word) => OTHER_COINS.has(word));
  if (isOtherSeries || !weighsRight || carats.some((carat) => carat !== 22)) return undefined;
  const [old, recent] = [words.includes('eski'), words.includes('yeni')];
  return old === recent ? { productKey } : { productKey, variant: old ? 'old' : 'new' };
}

function matchBar({ text, carats, weights, fineness }: TitleFacts): TitleMatch | undefined {
  // A gram piece called "ziynet" or given a loop is 22 carat unless it says otherwise.
  const stated = carats.length === 0 && /ziynet|kulplu/.test(text) ? [22] : carats;
  if (weights.length > 1 || stated.some((carat) => carat !== 24)) return undefined;
  // "Gram altın" with no figure at all is the name of the 1 g bar.
  const isPlainGram = /\bgr\b/.test(text) && !/\d(?![\d.]* (?:ayar|adet))/.test(text);
  const weight = isPlainGram ? 1 : weights[0];
  const productKey = PRODUCT_KEYS.find((key) => key === `bar-${weight}g`);
  if (!productKey) return undefined;
  return fineness ? { productKey, variant: fineness < 0.999 ? '995' : '999.9' } : { productKey };
}

/** The one bar or coin that a shop's title describes, if it describes exactly one. */
export function matchTitle(title: string): TitleMatch | undefined {
  if (title.length > LONGEST_TITLE) return undefined;
  const facts = factsOf(title);
  const { words, text } = facts;
  const isSomethingElse =
    words.some((word) => RULED_OUT.has(word)) ||
    RULED_OUT_PHRASES.test(text) ||
    figures(text, COUNT).some((count) => count !== 1) ||
    !isAboutGold(facts);
  if (isSomethingElse) return undefined;
  const [coin, secondCoin] = COIN_NAMES.filter(([, name]) => name.test(text));
  if (secondCoin) return undefined;
  return coin ? matchCoin(coin[0], facts) : matchBar(facts);
}
