// Summary figures under labels that are no known phrase, told by the stems of their words.
import { daysBetween, type Day } from '@kesedar/core/calendar';
import type { DateOrder } from '@kesedar/core/document';
import { partition, uniq } from 'es-toolkit';
import { isUnclear } from '../doubt';
import { findDates, leadingDate, toDay } from '../layout/dates';
import { findLabelled, isTransaction } from '../layout/labels';
import type { Line } from '../layout/lines';
import { pattern, withoutOverlaps, type Term, type Vocabulary } from '../layout/phrases';
import type { Source } from '../source';
import type { CardTable } from './amounts';
import { inEachCurrency } from './currencies';
import { summaryCandidates, type Candidates, type CardField } from './summary';
import { OF_OTHER_LIMIT, summaryTerms, type SummaryKey } from './words';

interface Stems {
  /** A label of this field has each of these. */
  has: RegExp[];
  /** One with any of these is about something else. */
  not: RegExp;
  /** Further words that leave its meaning as it is. */
  may?: RegExp;
  /** Words that are harmless in other labels, and may change the meaning of this one. */
  unsure?: RegExp;
}

const PAST = /\b(?:onceki|gecen|gecmis|eski|evvelki|previous|prior|last)/;
const COMING =
  /\b(?:sonraki|gelecek|onumuzdeki|izleyen|takip eden|muteakip|siradaki|yeni|next|upcoming)/;
const CARRIED = /\b(?:devir|devre|devro|acilis|basi\b|opening|brought|carried|forward)/;
const OWED = /\b(?:borc|bakiye|odenecek|balance|debt)/;
const CUT = /\b(?:kesim|kesil|kapanis|ekstre|ozet|donem sonu|closing|statement|cut\b)/;
const DUE = /\b(?:odeme|vade|due\b|pay)/;
/** Without it, "Ekstre" is a title and "Ödeme" a row. */
const DAY = /\b(?:tarih|tar\b|trh|gun(?:u|)\b|date)/;
const LEAST = /\b(?:asgari|asg\b|min\b|minimum|en az|en dusuk)/;
/** What has figures and dates of its own on a statement. */
const ASIDE =
  /puan|\b(?:bonus|mil|chip|bankkart lira|faiz|oran|ucret|aidat|kampanya|taksit|nakit|avans|ek\b|sanal|talimat|cash|interest|point)/;
const LEFT = /\b(?:kalan|kullanil|odenen|odenme(?:yen|mis)|gecik|available|remaining|used)/;

const any = (...stems: RegExp[]) => pattern()`${stems.map(({ source }) => source).join('|')}`;

/** The first that fits is meant. */
const STEMS = {
  limit: {
    has: [/\blimit|\bcredit line/],
    not: any(ASIDE, OF_OTHER_LIMIT, /limitini(?:zi|)\b/),
    may: /tanim|tahsis|onay|harcama|alisveris|asil|guncel|line|spending|approved/,
    // A total may cover all of a customer's cards.
    unsure: /toplam|total/,
  },
  minPayment: { has: [LEAST], not: any(ASIDE, LEFT, PAST, COMING), may: /ode|borc|gerek|pay|due/ },
  previousBalance: {
    has: [any(PAST, CARRIED), any(OWED, /\b(?:dev[ir]|tutar|toplam)/)],
    not: any(ASIDE, LEAST, /\b(?:odeme|odenen|harcama|limit|payment)/),
    may: /kalan|gelen|sonu|aktar/,
  },
  nextDueDate: { has: [COMING, DUE], not: ASIDE, may: /son/ },
  nextCutDate: { has: [COMING, CUT], not: any(ASIDE, DUE, /\bbasla/) },
  dueDate: {
    has: [DUE, any(DAY, /\b(?:vade|due|by|son)/)],
    not: any(ASIDE, PAST, COMING, /\byapil/),
    may: /son|en|gec|by/,
  },
  cutDate: {
    has: [CUT, any(DAY, /\b(?:kesim|kapanis|sonu|closing)/)],
    not: any(ASIDE, PAST, COMING, DUE, OWED, /\b(?:basla|tutar|toplam)/),
  },
  periodDebt: {
    has: [OWED, /\b(?:ekstre|donem|ozet|bu ay|statement)/],
    not: any(ASIDE, LEFT, PAST, COMING, CARRIED, LEAST, /\bici\b/),
    may: /sonu|guncel/,
  },
  currentDebt: {
    has: [/\b(?:borc|debt|balance)/],
    not: any(ASIDE, LEFT, PAST, COMING, CARRIED, LEAST, CUT, /\bdonem/),
    may: /guncel|anlik|mevcut|su|an|bugun|cari|current|outstanding/,
  },
  periodSpending: {
    has: [/\b(?:harcama|spending)/, /\b(?:toplam|donem|bu ay|total)/],
    not: any(ASIDE, LEFT, PAST, COMING, /\b(?:limit|bekleyen|provizyon|yurt|sektor)/),
    may: /ici|guncel/,
  },
  asOf: {
    has: [
      /\b(?:sorgu|rapor|dokum|liste|olustur|hazirla|guncelle|yazdir|cikti|indir|goruntule|as of)/,
    ],
    not: any(ASIDE, /\b(?:basla|bitis|aralig)/),
    may: /son|zaman|saat|alin/,
  },
} satisfies Record<CardField, Stems>;

const PLAIN =
  /kart|kredi|hesa[pb]|ozet|ekstre|donem|toplam|tutar|miktar|tarih|gun|edilen|card|credit|total|amount|date|statement|payment|(?:bir|bu|ay|ayi?n|ayki|aya|aydan|ait|icin|olan|tl|try|tar|trh|your)$/;

/** A notice of a change. */
const FROM_THEN_ON = /\bitibaren/;

const MOST_WORDS = 7;

interface Label {
  text: string;
  key: CardField;
  /** Each of its words is accounted for. */
  isPlain: boolean;
}

function labelOf(text: string, wanted: readonly CardField[]): Label | undefined {
  const fitting = Object.entries<Stems>(STEMS).find(
    ([key, { has, not }]) =>
      wanted.includes(key as CardField) && has.every((stem) => stem.test(text)) && !not.test(text)
  );
  if (!fitting) return undefined;
  const [key, { has, may = PLAIN, unsure }] = fitting;
  const others = text.replace(pattern('g')`${any(...has)}[a-z]*`, ' ').match(/[a-z]+/g) ?? [];
  const isPlain =
    !unsure?.test(text) &&
    others.every((word) => word.search(PLAIN) === 0 || word.search(may) === 0);
  return { text, key: key as CardField, isPlain };
}

/** The words of a cell up to a value or a colon, where they are too few for a sentence. */
const phrasesIn = ({ cells }: Line) =>
  cells
    .flatMap(({ folded }) => folded.match(/[a-z][a-z .']*/g) ?? [])
    .map((words) => words.replace(/^(?:tl|try)\b\.? ?|(?: tl| try|)[ .]*$/g, ''))
    .filter((words) => words.length > 3 && words.split(' ').length <= MOST_WORDS);

/** Known phrases stay in, since one that wraps may hold a label and mean something else. */
const withKnown =
  (labels: readonly Label[]): Vocabulary<SummaryKey> =>
  (folded) =>
    withoutOverlaps([
      ...labels.flatMap(({ text, key }): Term<SummaryKey>[] => {
        const start = folded.indexOf(text);
        const isWhole = start === 0 || !/[a-z] ?$/.test(folded.slice(0, start).replace(/tl $/, ''));
        const end = start + text.length;
        return start >= 0 && isWhole && !/^[a-z]/.test(folded.slice(end))
          ? [{ key, start, end }]
          : [];
      }),
      ...summaryTerms(folded).map((term) => ({ ...term, key: 'other' as const })),
    ]);

const opensWithDate = ({ folded }: Line) => leadingDate(folded) !== undefined;

/** A month on, give or take a weekend or a holiday. */
const isMonthAfter = (from: Day, day: Day) => Math.abs(daysBetween(from, day) - 30.5) < 4;

/** In a sentence about the next statement, the calendar tells which date is which. */
function monthAfter(from: Day, about: RegExp, lines: Line[], order: DateOrder) {
  return lines.flatMap((line, index) => {
    const sentence = `${lines[index - 1]?.folded.replace(/.*[\d.]/, '') ?? ''} ${line.folded}`;
    if (!COMING.test(sentence) || !about.test(sentence)) return [];
    if (ASIDE.test(sentence) || FROM_THEN_ON.test(sentence)) return [];
    return findDates(line.folded)
      .flatMap((date) => toDay(date, order) ?? [])
      .filter((day) => isMonthAfter(from, day))
      .map((value) => ({ value, unclear: isUnclear(line) }));
  });
}

const NEXT_DATES = [
  ['nextCutDate', 'cutDate', any(CUT, /\bdonem/)],
  ['nextDueDate', 'dueDate', DUE],
] as const;

/** No check misses these, so a label whose figure was not read is all that shows their loss. */
const UNCHECKED: CardField[] = ['limit', 'nextCutDate', 'nextDueDate'];

const hasFigure = ({ text }: Label, lines: readonly Line[]) =>
  lines.some(
    ({ folded }) =>
      folded.startsWith(text) &&
      /\d/.test(folded) &&
      (folded.match(/[a-z]+/g)?.length ?? 0) <= MOST_WORDS
  );

/**
 * Fills those of `fields` that no known label gave. A label with a word that nothing accounts for
 * may mean something else, so its field is only reported as `unplaced`.
 */
export function withStemmed(
  known: Candidates,
  fields: readonly CardField[],
  tables: readonly CardTable[],
  { lines, dateOrder: order }: Source
) {
  const absent = fields.filter((field) => known[field].length === 0);
  if (absent.length === 0) return { found: known, unplaced: [] };
  const headed = tables.filter(({ columns }) => columns.length > 0);
  const inTables = new Set(
    headed
      .flatMap((table) => [...table.columns, ...table.lines.filter(opensWithDate)])
      .map(({ y }) => y)
  );
  const summary = lines.filter((line) => !inTables.has(line.y) && !isTransaction(line));
  const labels = uniq(summary.flatMap(phrasesIn))
    .flatMap((text) => labelOf(text, fields) ?? [])
    .filter(({ key }) => absent.includes(key));
  const labelled = (labels.length > 0 ? findLabelled(lines, withKnown(labels)) : []).filter(
    ({ values: [value] }) => value && !inTables.has(value.y) && !FROM_THEN_ON.test(value.folded)
  );
  const [plain, unsure] = partition(labelled.flatMap(inEachCurrency), ({ label }) =>
    labels.some(({ text, isPlain }) => isPlain && text === label)
  );
  const [stemmed, doubted] = [summaryCandidates(plain, order), summaryCandidates(unsure, order)];
  const found: Candidates = {
    ...known,
    ...Object.fromEntries(absent.map((field) => [field, stemmed[field]])),
  };
  const unplaced = absent.filter(
    (field) =>
      doubted[field].length > 0 ||
      (UNCHECKED.includes(field) &&
        labels.some((label) => label.key === field && label.isPlain && hasFigure(label, summary)))
  );
  for (const [next, own, about] of NEXT_DATES.filter(([field]) => fields.includes(field))) {
    const [from, day] = [found[own][0]?.value, found[next][0]?.value];
    if (!from || (day && isMonthAfter(from, day))) continue;
    const told = monthAfter(from, about, summary, order);
    if (day && absent.includes(next)) unplaced.push(next);
    found[next] = told.length > 0 ? told : known[next];
  }
  return { found, unplaced };
}
