import type { OverdraftUsage } from '@kesedar/core/overdraft';
import { router } from 'expo-router';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Row, Span, Tile } from '~/shared/ui';
import { RATE_DIGITS } from '../../model/rateDigits';

export const OVERDRAFT_TILE = { icon: 'wallet-outline', tone: 'gold' } as const;

export function OverdraftRow({ usage }: { usage: OverdraftUsage }) {
  const { t } = useTranslation('overdrafts');
  const format = useFormat();
  const { overdraft, used, estimate } = usage;
  const { billed } = usage.interest;
  return (
    <Row
      leading={<Tile {...OVERDRAFT_TILE} />}
      title={overdraft.bank}
      subtitle={
        billed.amount > 0 ? (
          <Span tone="gold">{t('unrecorded', { day: format.shortDay(billed.statementDate) })}</Span>
        ) : (
          t('terms', {
            rate: format.percent(overdraft.monthlyRate, RATE_DIGITS),
            day: format.shortDay(estimate.statementDate),
          })
        )
      }
      value={format.kurus(used, { decimals: 0 })}
      note={estimate.daily > 0 && t('perDay', { amount: format.kurus(estimate.daily) })}
      noteTone="loss"
      onPress={() => router.navigate(`/overdraft/${overdraft.id}`)}
    />
  );
}
