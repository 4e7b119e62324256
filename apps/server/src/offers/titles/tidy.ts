import { foldText } from '@kesedar/core/text';
import { load } from 'cheerio/slim';
import { NUMBER_WORDS, SYNONYMS } from './vocabulary';

/** Shops leave entities in their JSON, and escape them twice in their pages. */
export const plainTitle = (title: string) =>
  (title.includes('&') ? load(title).text() : title).replace(/\s+/g, ' ').trim();

const TOKEN = /\d+[.,/]\d+|\d+|[a-z]+|\+/g;
const isCoinName = (word?: string) => word === 'ceyrek' || word === 'yarim';

/** "On beş gram" and "yarım gram" become figures. Before "adet", "yarım" is the coin. */
function takeSpelledNumber(words: string[], unit: string) {
  if (isCoinName(words.at(-1))) return unit === 'gr' ? NUMBER_WORDS.get(words.pop() ?? '') : 0;
  let total = 0;
  while (NUMBER_WORDS.has(words.at(-1) ?? '') && !isCoinName(words.at(-1))) {
    total += NUMBER_WORDS.get(words.pop() ?? '') ?? 0;
  }
  return total;
}

/** A title as single-spaced words in one spelling: "2,5Gram (24K)" gives "2.5 gr 24 ayar". */
export function tidyTitle(title: string) {
  const tokens = foldText(plainTitle(title).normalize('NFKC'))
    .replace(/[×*](?= ?\d)|(?<=\d)[×*]|(?<=\d ?(?:g|gr|gram))x/g, ' x ')
    .replace(/\u2044/g, '/')
    .replace(/\b(\d) bucuk/g, '$1.5')
    .replace(/(?<![\d.,])([02])[ ,.-]{1,3}(?=50?[ -]?g)/g, '$1.')
    .replace(/\b(?:[15]\.000|2\.500)\b/g, (thousands) => thousands.replace('.', ''))
    .match(TOKEN);
  const words: string[] = [];
  for (const token of tokens ?? []) {
    const word = SYNONYMS.get(token) ?? token.replace(',', '.');
    const spelled = (word === 'gr' || word === 'adet') && takeSpelledNumber(words, word);
    words.push(spelled ? `${spelled} ${word}` : word);
  }
  return words.join(' ');
}
