import type { Day } from '@kesedar/core/calendar';
import {
  activityOf,
  kindOf,
  TRANSACTION_KINDS,
  type Holding,
  type TransactionKind,
} from '@kesedar/core/portfolio';
import { textMatcher } from '@kesedar/core/text';
import { memoize } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useHoldingText, usePositions } from '~/entity/holding';
import { useInstrumentNames } from '~/entity/quote';
import { useFormat } from '~/shared/format';

/** The transactions that match, newest first, and the kinds there are to choose from. */
export function useActivitySearch(typed: string, kind: TransactionKind | 'all') {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const text = useHoldingText();
  const namesOf = useInstrumentNames();
  const positions = usePositions();
  const query = useDeferredValue(typed);

  const all = useMemo(
    () =>
      activityOf(positions).map((entry) => ({ ...entry, kind: kindOf(entry.step.transaction) })),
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
      `${ofHolding(entry.holding)} ${ofKind(entry.kind)} ${ofDay(entry.step.transaction.date)}`;
  }, [t, format, text, namesOf]);

  const found = useMemo(() => {
    const matches = textMatcher(query);
    return all.filter(
      (entry) => (kind === 'all' || entry.kind === kind) && (!query || matches(wordsOf(entry)))
    );
  }, [all, kind, query, wordsOf]);
  return { found, kinds };
}
