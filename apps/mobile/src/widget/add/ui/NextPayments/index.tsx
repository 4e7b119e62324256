import { dueKey, nextPayments } from '@kesedar/core/debt';
import { router } from 'expo-router';
import { View } from 'react-native';
import { DueRow, offerNewDebt, useDebts, usePayDue } from '~/entity/debt';
import { useTranslation } from '~/shared/i18n';
import { Button, Notice, TextLink } from '~/shared/ui';
import type { OfferProps } from '../../model/offer';

export function NextPayments({ choose }: OfferProps) {
  const { t } = useTranslation(['debts', 'everyday']);
  const debts = useDebts();
  const pay = usePayDue();
  const dues = nextPayments(debts);

  if (dues.length === 0) {
    return (
      <View className="gap-3">
        <Notice
          icon="checkmark-done"
          tone="gain"
          title={t('due.none')}
          message={t(debts.count > 0 ? 'everyday:payUndated' : 'empty.message')}
        />
        {debts.count > 0 ? (
          <Button
            variant="quiet"
            label={t('everyday:seeDebts')}
            onPress={() => choose(() => router.navigate('/debts'))}
          />
        ) : (
          <Button variant="quiet" label={t('add')} onPress={() => choose(offerNewDebt)} />
        )}
      </View>
    );
  }
  return (
    <>
      {dues.map((due) => (
        <DueRow
          key={dueKey(due)}
          due={due}
          today={debts.today}
          onPress={() => choose(() => pay(due))}
        />
      ))}
      <TextLink
        chevron
        label={t('calendar.title')}
        onPress={() => choose(() => router.navigate('/calendar'))}
        className="self-start"
      />
    </>
  );
}
