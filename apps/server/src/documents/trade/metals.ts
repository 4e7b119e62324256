// Which gold or silver a text names.
import type { Asset } from '@kesedar/core/document';
import { uniq } from 'es-toolkit';
import { vocabulary } from '../layout/phrases';
import { remembered } from '../layout/remembered';

/** Codes count before names. GMSTR and ALTIN.S1 are securities, and "Altın/Gümüş" is a heading. */
export function metalsIn(folded: string) {
  const named =
    folded.match(/\b(?:xau|xag|gms(?!tr\b)|alt(?= ?\(gr))/g) ??
    folded
      .replace(/altin ?(?:[/-]|ve) ?gumus/g, '')
      .match(/\b(?:alt[il ]?n[il]?|gumus|gold|silver)\b(?!\.s1| ren[gk]| kaplama)/g);
  return uniq(named?.map((name) => (/^(?:xag|gms|gumus|silver)/.test(name) ? 'XAG' : 'XAU')) ?? []);
}

export const metalIn = (folded: string) => metalsIn(folded)[0];

export const isMetal = (symbol: string) => symbol === 'XAU' || symbol === 'XAG';

const COIN = '( altın(ı)?| lira| ziynet| coin)';

const pieceTerms = vocabulary({
  'quarter-gold': [
    `çeyrek${COIN}`,
    'çeyrek (alış|satış|alım)(ı)?',
    '(adet|yeni( tarihli)?) çeyrek',
    '^çeyrek$',
    'quarter coin',
  ],
  'half-gold': [`yarım${COIN}`, '^yarIm$', 'half coin'],
  'full-gold': [`tam${COIN}`, '^tam$', 'full coin'],
  'quarter-gold-old': ['eski( tarihli)? çeyrek'],
  'half-gold-old': ['eski( tarihli)? yarım'],
  'full-gold-old': ['eski( tarihli)? tam'],
  'ata-gold': [`(ata|cumhuriyet)${COIN}`, '^(ata|cumhuriyet)$'],
  'resat-gold': [`reşat${COIN}`, '^reşat$'],
  'gremse-gold': ['gremse'],
});
const BY_CARAT = new Map([
  ['22', 'bracelet-22k'],
  ['18', 'gold-18k'],
  ['14', 'gold-14k'],
]);

/** Ata and Reşat coins come in five sizes, of which only the whole one is priced. */
export const namesUnlistedSize = (folded: string) =>
  /\b(?:ata|resat|cumhuriyet)\b/.test(folded) && /\b(?:ceyrek|yarim|besli)\b|bucuk/.test(folded);

/** Lists and tills sort by kind, and so put what tells a coin last: "Altın (Çeyrek)", "Tam - Eski". */
const inSpokenOrder = (folded: string) =>
  folded
    .replace(
      /\b(?:altin|ziynet|sarrafiye)[ (:,/-]+(ceyrek|yarim|tam|ata|cumhuriyet|resat)\b(?! (?!yeni|eski|ali[sm]|satis|adet)[a-z])/g,
      '$1 altin'
    )
    .replace(/\b(ceyrek|yarim|tam)(?: altini?| ziynet|)[ (),/-]+(eski|yeni)\b/g, '$2 $1 altin');

/** The instruments of the coins and jewellery named. A coin is 22 carat too, and stays a coin. */
export function piecesIn(folded: string): string[] {
  const coins = pieceTerms(inSpokenOrder(folded)).map(({ key }) => key);
  const isBracelet = /\bbilezi[kg]|\bbracelet/.test(folded);
  const carats = folded.match(/\b\d\d(?= ?(?:ayar|carat))/g) ?? (isBracelet ? ['22'] : []);
  const jewellery = carats.flatMap((carat) => BY_CARAT.get(carat) ?? []);
  return uniq([...coins, ...(isBracelet || coins.length === 0 ? jewellery : [])]);
}

/** Said of a metal with no other word, these mean gold. */
const goldIn = (folded: string) => (/^gram$|\b24 ?ayar\b/.test(folded) ? 'XAU' : undefined);

export function metalAsset(
  folded: string,
  metal = metalIn(folded) ?? goldIn(folded)
): Asset | undefined {
  const [piece] = metal === 'XAG' ? [] : piecesIn(folded);
  if (piece) return { symbol: 'XAU', instrumentId: piece, physical: true };
  if (!metal) return undefined;
  return {
    symbol: metal,
    instrumentId: metal === 'XAU' ? 'gram-gold' : 'gram-silver',
    physical: /\b(?:fiziki|fiziksel|kulce|physical)\b/.test(folded) || undefined,
  };
}

const METAL_WORD =
  /\b(?:xau|xag|gms|alt|altini?|gumus|gold|silver|gram|gr|has|fiziki|fiziksel|physical|kulce|hesabi|eski|yeni|tarihli|ceyrek|yarim|tam|ata|lira|ziynet|cumhuriyet|resat|gremse|ayar|bilezik|kolye|kupe|yuzuk|kunye|zincir|quarter|half|full|coin|carat|bracelet|tl|try|adet|alisi?|alimi?|satisi?|9\d\d(?:[.,]9|)|\d\d(?= ?(?:ayar|carat)))\b/g;

/** 995 and 999,9 are finenesses. */
const WEIGHT =
  /(?<![\w.,])(?!(?:0[.,])?9\d\d)(\d{1,4}(?:[.,]\d\d?|)|yarim|ceyrek) ?(?:gr|gram|gramlik)\b/;
const WORDED_WEIGHTS = new Map([
  ['yarim', 0.5],
  ['ceyrek', 0.25],
]);

export function gramsNamedIn(folded: string) {
  const weight = WEIGHT.exec(folded)?.[1];
  return weight ? (WORDED_WEIGHTS.get(weight) ?? Number(weight.replace(',', '.'))) : undefined;
}

export const saysOnlyMetal = (folded: string) =>
  !/[a-z\d]/.test(folded.replace(WEIGHT, '').replace(METAL_WORD, ''));

/** For a cell that holds one name. "Koza Altın" and "Altın Fonu" say more than a metal. */
export const onlyMetalIn = remembered((name) => {
  const folded = name.replace(
    /[_-]|(?<=gram|xau|xag)(?=altin|gumus|try)|(?<=^altin)(?=ceyrek|yarim|tam|gram)/g,
    ' '
  );
  const metal = metalAsset(folded);
  const isPiece = metal?.physical && !/\bfon|portfoy/.test(folded);
  return isPiece || (metal && saysOnlyMetal(folded)) ? metal : undefined;
});
