import { isLoss, type Reading } from '@kesedar/core/document';
import { foreignPartsOf } from '@kesedar/core/import';
import { sortBy } from 'es-toolkit';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { dotted } from '~/shared/ui';

/** The lines that cannot be imported, each with its reason. Those that the records will lack come first. */
export function useLeftOut(reading: Reading) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const foreign = foreignPartsOf(reading).untaken.map(
    ({ date, description, amount, currency, reason }) => ({
      line: undefined,
      text: dotted(
        date ? format.shortDay(date) : t('foreign.balance'),
        description,
        `${format.hidden ? format.quantity(amount) : format.number(amount)} ${currency}`
      ),
      why: t(`foreign.${reason}`, { currency }),
      isLoss: true,
    })
  );
  const unread = (reading.leftOut ?? []).map((left) => ({
    line: left.line,
    text: left.text,
    why: t(`leftOut.${left.reason}`),
    isLoss: isLoss(left),
  }));
  return sortBy([...foreign, ...unread], [(left) => !left.isLoss]);
}
