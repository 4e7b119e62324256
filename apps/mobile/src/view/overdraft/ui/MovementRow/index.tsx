import { isInterest, type Movement } from '@kesedar/core/overdraft';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { dotted, Row, Tile } from '~/shared/ui';

const TILES = {
  payment: { icon: 'arrow-down', tone: 'gain' },
  draw: { icon: 'arrow-up', tone: 'gold' },
  interestPaid: { icon: 'receipt-outline', tone: 'muted' },
  interestAdded: { icon: 'receipt-outline', tone: 'gold' },
} as const;

export function MovementRow({ movement, onPress }: { movement: Movement; onPress: () => void }) {
  const { t } = useTranslation('overdrafts');
  const format = useFormat();
  const today = useToday();
  const { kind, amount, date } = movement;
  const repaid = kind === 'payment';
  return (
    <Row
      leading={<Tile {...TILES[kind]} />}
      title={t(`movements.${kind}.label`)}
      subtitle={dotted(
        format.nearDay(date, today),
        isInterest(movement) &&
          movement.statementDate !== date &&
          t('forStatement', { day: format.shortDay(movement.statementDate) })
      )}
      value={format.kurus(repaid ? -amount : amount)}
      valueTone={repaid ? 'gain' : 'ink'}
      onPress={onPress}
    />
  );
}
