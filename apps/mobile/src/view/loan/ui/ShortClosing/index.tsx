import type { ClosingRow } from '@kesedar/core/loan';
import { remove } from '@kesedar/core/record';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { i18n } from '~/shared/i18n';
import { ask, Button, commitWithUndo, Notice, Text } from '~/shared/ui';
import { prepayPath } from '../../model/prepayPath';

export const askWhenShort = (words: { amount: string; total: string }) =>
  ask<'prepay' | 'close'>(i18n.t('loans:short.title'), (answer) => (
    <View className="gap-3">
      <Text size="row" tone="muted" className="mb-2">
        {i18n.t('loans:short.message', words)}
      </Text>
      <Button label={i18n.t('loans:prepay.title')} onPress={() => answer('prepay')} />
      <Button variant="quiet" label={i18n.t('loans:short.close')} onPress={() => answer('close')} />
    </View>
  ));

/** On a loan that is recorded as closed by far less than was owed. */
export function ShortClosing({ closing: { payment, principal } }: { closing: ClosingRow }) {
  const { t } = useTranslation('loans');
  const format = useFormat();

  async function turnIntoPrepayment() {
    if (await commitWithUndo([remove('Payment', payment.id)], t('reopened')))
      router.navigate(prepayPath(payment.targetId, payment));
  }

  return (
    <Notice
      icon="help-circle-outline"
      title={t('short.title')}
      message={t('short.recorded', { principal: format.kurus(principal) })}
      action={{ label: t('short.record'), onPress: turnIntoPrepayment }}
    />
  );
}
