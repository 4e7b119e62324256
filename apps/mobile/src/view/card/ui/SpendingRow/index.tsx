import { daysBetween } from '@kesedar/core/calendar';
import { isRunningPlan, movedToCut, planProgress, type CardSpend } from '@kesedar/core/card';
import { useTranslation } from 'react-i18next';
import type { CardProps } from '~/entity/card';
import { useCardFormat } from '../../model/useCardFormat';
import { SpendRow } from '../SpendRow';

const DAYS_SHOWN_WITHOUT_YEAR = 300;

/** A spend in the card's own list. A running plan shows its part on the open statement. */
export function SpendingRow(props: CardProps & { spend: CardSpend }) {
  const { t } = useTranslation('cards', { keyPrefix: 'lists' });
  const format = useCardFormat();
  const { spend, ledger } = props;
  const { amount, instalments, settledParts = 0, lastCut } = spend;
  const recent = daysBetween(spend.date, ledger.today) < DAYS_SHOWN_WITHOUT_YEAR;
  const day = (recent ? format.shortDay : format.day)(spend.date);

  if (isRunningPlan(spend, ledger)) {
    const { part, partAmount, toCome } = planProgress(spend, ledger);
    const ending = t(lastCut ? 'closedEarly' : 'lastPart');
    return (
      <SpendRow
        {...props}
        part={part}
        details={[day, t('inTotal', { amount: format.brief(amount) })]}
        value={format.brief(partAmount)}
        note={toCome === 0 ? ending : t('toCome', { amount: format.brief(toCome) })}
      />
    );
  }

  const movedTo = movedToCut(spend, ledger.calendar);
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
