import { BANK_NAMES } from '@kesedar/core/market';
import { isTransaction } from './layout/labels';
import type { Line } from './layout/lines';
import { vocabulary } from './layout/phrases';

/** Legal names and web addresses. Banks share card brands such as Bonus and World. */
const OTHER_NAMES: Record<string, string[]> = {
  cepteteb: ['türk ekonomi bankası', 'cepteteb'],
  'garanti-bbva': ['garanti bankası', 'garanti com'],
  halkbank: ['halk bankası'],
  isbankasi: ['isbank'],
  'qnb-finansbank': ['finansbank'],
  vakifbank: ['vakıflar bankası', 'vakıfkart'],
  yapikredi: ['yapı ve kredi'],
  'ziraat-bankasi': ['ziraatbank'],
  Midas: ['midas menkul', 'getmidas', 'midas'],
};

/** These would match ordinary words. */
const ONLY_AS: Record<string, string[]> = {
  hadi: ['tom katılım'],
  'ing-bank': ['ing bank'],
  isbankasi: ['türkiye iş bankası', 'is bankası'],
};

const namesIn = vocabulary({
  ...OTHER_NAMES,
  ...Object.fromEntries(
    [...BANK_NAMES].map(([slug, name]) => [
      slug,
      [...(ONLY_AS[slug] ?? [name.toLocaleLowerCase('tr')]), ...(OTHER_NAMES[slug] ?? [])],
    ])
  ),
});

export function bankNamedIn(folded: string) {
  const [name] = namesIn(folded);
  return name && (BANK_NAMES.get(name.key) ?? name.key);
}

/** The first bank or broker named outside the transactions, which can name any other. */
export function issuerOf(lines: readonly Line[]) {
  const naming = lines.find((line) => !isTransaction(line) && bankNamedIn(line.folded));
  return naming && bankNamedIn(naming.folded);
}
