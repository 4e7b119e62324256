import { BANK_NAMES } from '@kesedar/core/market';
import { BROKERS } from '@kesedar/core/portfolio';
import { memoize } from 'es-toolkit';
import { findDates } from '../layout/dates';
import { isTransaction } from '../layout/labels';
import { isFromSheet, type Line } from '../layout/lines';
import { vocabulary } from '../layout/phrases';
import type { Habits, Issuer } from './habits';
import { akbank } from './akbank';
import { albaraka } from './albaraka';
import { burgan } from './burgan';
import { denizbank } from './denizbank';
import { dunyaKatilim } from './dunya-katilim';
import { enpara } from './enpara';
import { garanti } from './garanti';
import { garantiYatirim } from './garanti-yatirim';
import { halkbank } from './halkbank';
import { isBankasi } from './is-bankasi';
import { kuveytTurk } from './kuveyt-turk';
import { midas } from './midas';
import { qnb } from './qnb';
import { teb } from './teb';
import { vakifbank } from './vakifbank';
import { yapiKredi } from './yapi-kredi';
import { ziraat } from './ziraat';

const KNOWN: readonly Issuer[] = [
  akbank,
  albaraka,
  burgan,
  denizbank,
  dunyaKatilim,
  enpara,
  garanti,
  garantiYatirim,
  halkbank,
  isBankasi,
  kuveytTurk,
  midas,
  qnb,
  teb,
  vakifbank,
  yapiKredi,
  ziraat,
  { id: 'hadi', names: ['tom katılım'], onlyByNames: true },
  { id: 'ing-bank', names: ['ing bank'], onlyByNames: true },
];

/** By its whole legal name, since "Ziraat yatırım hesabı" is an account at the bank. */
const brokerCalled = (id: string): Issuer => ({
  id,
  names: [`${id.toLocaleUpperCase('tr')} (yatırım )?menkul`],
  onlyByNames: true,
});

const ISSUERS = new Map<string, Issuer>(
  [...[...BANK_NAMES.keys()].map((id) => ({ id })), ...BROKERS.map(brokerCalled), ...KNOWN].map(
    (issuer) => [issuer.id, issuer]
  )
);

/** For a document that names nobody: every wording that can mean only one thing. */
export const ANY_ISSUER: Habits = {
  partMarks: KNOWN.flatMap(({ partMarks = [] }) => partMarks),
  notices: KNOWN.flatMap(({ notices = [] }) => notices),
  tradeWordings: KNOWN.flatMap(({ tradeWordings = [] }) => tradeWordings),
  feeWordings: KNOWN.flatMap(({ feeWordings = [] }) => feeWordings),
};

/** A bank may take up another's layout. */
export const withOthersWordings = memoize((issuer: Issuer): Habits => ({
  ...issuer,
  ...ANY_ISSUER,
}));

export const nameOf = ({ id }: Issuer) => BANK_NAMES.get(id) ?? id;

const namesIn = vocabulary(
  Object.fromEntries(
    [...ISSUERS].map(([id, issuer]) => [
      id,
      [
        ...(issuer.onlyByNames ? [] : [nameOf(issuer).toLocaleLowerCase('tr')]),
        ...(issuer.names ?? []),
      ],
    ])
  )
);

/** A bank's fund manager or insurer bears its name and turns up on anyone's documents. */
const SISTER_FIRM = /^ (?:portfoy|emeklilik|sigorta)/;

export function issuerNamedIn(folded: string) {
  const name = namesIn(folded).find(({ end }) => !SISTER_FIRM.test(folded.slice(end)));
  return name && ISSUERS.get(name.key);
}

const LEGAL_NAME = /\ba\.? ?s\b|\bt\.a\.o|\.com\b/;

const isListed = (line: Line) =>
  isFromSheet(line)
    ? line.cells.length > 2
    : isTransaction(line) || (line.cells.length > 3 && findDates(line.folded).length > 0);

/** Transactions can name any bank. Elsewhere a legal name or web address counts before a mention. */
export function issuerOf(lines: readonly Line[]) {
  for (const candidates of [lines.filter(({ folded }) => LEGAL_NAME.test(folded)), lines]) {
    for (const line of candidates) {
      const issuer = !isListed(line) && issuerNamedIn(line.folded);
      if (issuer) return issuer;
    }
  }
  return undefined;
}
