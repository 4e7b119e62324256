import type { Day } from '@kesedar/core/calendar';
import {
  activityOf,
  kindOf,
  readActivityQuery,
  TRANSACTION_KINDS,
  type Activity,
  type Holding,
  type TransactionKind,
} from '@kesedar/core/portfolio';
import { memoize } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useHoldingText, usePositions } from '~/entity/holding';
import { useInstrumentNames } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';

/** A gift is a gift, with or without its day's value. */
function listedKindOf({ step }: Activity): TransactionKind {
  const kind = kindOf(step.transaction);
  return kind === 'freeGift' ? 'gift' : kind;
}

/** The transactions that match, newest first, and the kinds there are to choose from. */
export function useActivitySearch(typed: string, kind: TransactionKind | 'all') {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const text = useHoldingText();
  const namesOf = useInstrumentNames();
  const positions = usePositions();
  const query = useDeferredValue(typed);

  const all = useMemo(
    () => activityOf(positions).map((entry) => ({ ...entry, kind: listedKindOf(entry) })),
    [positions]
  );
  const kinds = useMemo(
    () => TRANSACTION_KINDS.filter((one) => all.some((entry) => entry.kind === one)),
    [all]
  );

  // Thousands of rows share a few holdings, kinds and days.
  const wordsOf = useMemo(() => {
    const ofHolding = memoize((holding: Holding) =>
      [
        text.name(holding),
        namesOf(holding.instrumentId).subtitle,
        t(`groups.${holding.type}`),
      ].join(' ')
    );
    const ofKind = memoize((one: TransactionKind) => t(`kinds.${one}`));
    const ofDay = memoize((day: Day) => `${format.shortDay(day)} ${format.longMonth(day)}`);
    return (entry: (typeof all)[number]) =>
      `${ofHolding(entry.holding)} ${ofKind(entry.kind)} ${ofDay(entry.step.transaction.date)} ${entry.step.transaction.note ?? ''}`;
  }, [t, format, text, namesOf]);

  const found = useMemo(() => {
    const matches = readActivityQuery(query);
    return all.filter(
      (entry) =>
        (kind === 'all' || entry.kind === kind) &&
        (!query || matches(entry.step.transaction.date, wordsOf(entry)))
    );
  }, [all, kind, query, wordsOf]);
  return { found, kinds };
}
