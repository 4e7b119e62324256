import { daysBetween } from '@kesedar/core/calendar';
import {
  bearsInterest,
  isPaidAhead,
  isRunningPlan,
  movedToCut,
  planProgress,
  type CardSpend,
} from '@kesedar/core/card';
import { sumBy } from 'es-toolkit';
import { useCardFormat, useSpendDate, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { SpendRow } from '../SpendRow';

const DAYS_SHOWN_WITHOUT_YEAR = 300;

/** A spend in the card's own list. A running plan shows its part on the open statement. */
export function SpendingRow(props: CardProps & { spend: CardSpend }) {
  const { t } = useTranslation('cards', { keyPrefix: 'lists' });
  const { spend, ledger } = props;
  const format = useCardFormat(ledger);
  const { amount, instalments, settledParts = 0, lastCut } = spend;
  const recent = daysBetween(spend.date, ledger.today) < DAYS_SHOWN_WITHOUT_YEAR;
  const day = useSpendDate(ledger)(spend, recent ? format.shortDay : format.day);

  const movedTo = movedToCut(spend, ledger.calendar);

  if (isRunningPlan(spend, ledger)) {
    const { part, partAmount, toCome, principalLeft } = planProgress(spend, ledger);
    const ending = t(lastCut ? 'closedEarly' : 'lastPart');
    const isFinanced = bearsInterest(spend);
    const rest = isFinanced
      ? t('principalLeft', { amount: format.kurus(principalLeft, { decimals: 0 }) })
      : t('toCome', { amount: format.brief(toCome) });
    const standing = toCome === 0 ? ending : rest;
    return (
      <SpendRow
        {...props}
        part={part}
        details={[
          part === 0 && movedTo ? t('starts', { day: format.shortDay(movedTo) }) : day,
          isFinanced ? format.brief(amount) : t('inTotal', { amount: format.brief(amount) }),
        ]}
        value={format.brief(partAmount)}
        note={amount > 0 && isPaidAhead(spend, ledger) ? t('paidAhead') : standing}
      />
    );
  }

  if (ledger.billing.isReturned(spend)) {
    const billed = sumBy(ledger.billing.chargesOf(spend), (charge) => charge.amount);
    const dropped =
      billed > amount ? t('cancelled', { amount: format.brief(billed - amount) }) : undefined;
    return (
      <SpendRow
        {...props}
        details={[day]}
        value={format.brief(amount < 0 ? billed : amount)}
        note={amount < 0 ? dropped : t('returned')}
      />
    );
  }

  const moved = movedTo && t('onStatement', { day: format.shortDay(movedTo) });
  return (
    <SpendRow
      {...props}
      details={[day, instalments > 1 && t('parts', { parts: instalments })]}
      value={format.brief(amount)}
      note={settledParts >= instalments ? t('paidEarlier') : moved}
    />
  );
}
