import { freeGiftsIn, planGiftValues, type ValuedHolding } from '@kesedar/core/portfolio';
import { useMemo } from 'react';
import { useDayValues } from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
import { commitWithUndo, Notice } from '~/shared/ui';

/** Offers its day's value to a gift that is stored as costing nothing. */
export function FreeGiftNotice({ valued: { position } }: { valued: ValuedHolding }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'holding.freeGift' });
  const gifts = useMemo(() => freeGiftsIn([position]), [position]);
  const writes = planGiftValues(gifts, useDayValues(gifts).valueOn);
  if (writes.length === 0) return null;
  return (
    <Notice
      icon="gift-outline"
      title={t('title', { count: writes.length })}
      message={t('message')}
      action={{ label: t('action'), onPress: () => commitWithUndo(writes, t('done')) }}
      className="my-2"
    />
  );
}
