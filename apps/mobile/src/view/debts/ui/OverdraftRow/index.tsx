import type { OverdraftUsage } from '@kesedar/core/overdraft';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DebtTile, RATE_DIGITS } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { Row } from '~/shared/ui';

export function OverdraftRow({ usage }: { usage: OverdraftUsage }) {
  const { t } = useTranslation('overdrafts');
  const format = useFormat();
  const { overdraft, used, estimate } = usage;
  return (
    <Row
      leading={<DebtTile of={{ kind: 'overdraft' }} />}
      title={overdraft.bank}
      subtitle={t('terms', {
        rate: format.percent(overdraft.monthlyRate, RATE_DIGITS),
        day: format.shortDay(estimate.statementDate),
      })}
      value={format.kurus(used, { decimals: 0 })}
      note={estimate.daily > 0 && t('perDay', { amount: format.kurus(estimate.daily) })}
      noteTone="loss"
      onPress={() => router.navigate(`/overdraft/${overdraft.id}`)}
    />
  );
}
