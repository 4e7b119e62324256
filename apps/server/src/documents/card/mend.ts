// Recognition misreads in a few known ways. The printed total tells which one happened.
import type { Kurus } from '@kesedar/core/money';
import type { Entry } from './entry';

const MAX_TRIES = 400;

/** What an amount may really have been: a plus read as a digit or not at all, or a lost comma. */
function correctionsOf(entry: Entry): Entry[] {
  const digits = String(entry.kurus);
  const asCredit = (kurus: Kurus): Entry => ({ ...entry, kurus, sign: 'plus' });
  return [
    ...(entry.sign === 'none' ? [asCredit(entry.kurus)] : []),
    ...(entry.sign === 'none' && /^[14]\d{3}/.test(digits)
      ? [asCredit(Number(digits.slice(1)))]
      : []),
    ...(entry.unclear && /\d[14]00$/.test(digits) ? [asCredit(Number(digits.slice(0, -3)))] : []),
    ...(entry.unclear && digits.endsWith('00') ? [{ ...entry, kurus: entry.kurus / 100 }] : []),
  ];
}

/** The one way of correcting a row or two under which everything adds up, if there is just one. */
export function mend(entries: Entry[], gapOf: (entries: Entry[]) => Kurus | undefined) {
  const gap = gapOf(entries);
  const tries = entries.flatMap((entry, index) =>
    correctionsOf(entry).map((corrected) => ({ index, entry: { ...corrected, suspect: true } }))
  );
  if (!gap || tries.length > MAX_TRIES) return entries;

  const effects = tries.map((fix) => ({
    ...fix,
    closes: gap - (gapOf(entries.with(fix.index, fix.entry)) ?? gap),
  }));
  const singles = effects.filter(({ closes }) => closes === gap).map((fix) => [fix]);
  const pairs = effects.flatMap((one) =>
    effects
      .filter((other) => other.index > one.index && one.closes + other.closes === gap)
      .map((other) => [one, other])
  );
  const [only, rival] = singles.length > 0 ? singles : pairs;
  return only && !rival
    ? only.reduce((all, fix) => all.with(fix.index, fix.entry), entries)
    : entries;
}
