import type { ClosingRow, PrepaidRow } from '@kesedar/core/loan';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Badge, Icon, Touchable } from '~/shared/ui';
import { Figures } from '../Figures';

/** A prepayment, or the payment that closed the loan, among the instalments. */
export function PaymentLine({ loanId, row }: { loanId: string; row: PrepaidRow | ClosingRow }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { date, kind, icon, path } =
    'payment' in row
      ? ({ date: row.payment.date, kind: 'closing', icon: 'flag', path: 'close' } as const)
      : ({
          date: row.prepayment.date,
          kind: 'prepayment',
          icon: 'arrow-down',
          path: `prepay?prepaymentId=${row.prepayment.id}`,
        } as const);
  return (
    <Touchable
      onPress={() => router.navigate(`/loan/${loanId}/${path}`)}
      className="flex-row items-center gap-3 py-3">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-gain-tint">
        <Icon name={icon} size={18} tone="gain" />
      </View>
      <View className="flex-1">
        <Figures
          title={format.day(date)}
          of={row}
          badge={<Badge tone="gain" label={t(`row.${kind}`)} />}
        />
      </View>
    </Touchable>
  );
}
