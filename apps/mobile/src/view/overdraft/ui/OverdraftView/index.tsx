import { planOverdraftRemoval, type OverdraftUsage } from '@kesedar/core/overdraft';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import {
  BalanceGauge,
  debtMenu,
  DueNotice,
  useNextDue,
  useOverdraft,
  usePayDue,
} from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import {
  Band,
  Button,
  Header,
  List,
  MissingScreen,
  ProgressBar,
  Screen,
  SectionTitle,
  Text,
} from '~/shared/ui';
import { InterestEstimate } from '../InterestEstimate';
import { MovementRow } from '../MovementRow';

function Summary({ usage }: { usage: OverdraftUsage }) {
  const { t } = useTranslation(['overdrafts', 'cards']);
  const format = useFormat();
  const { overdraft, used, estimate } = usage;
  const due = useNextDue(overdraft.id);
  const pay = usePayDue({ offerDetails: false });
  const room = format.kurus(Math.abs(overdraft.limit - used), { decimals: 0 });
  return (
    <>
      <View className="gap-2">
        <BalanceGauge
          label={t('used')}
          amount={used}
          left={t(used > overdraft.limit ? 'cards:overLimit' : 'cards:available', { amount: room })}
          right={t('cards:limit', { amount: format.kurus(overdraft.limit, { decimals: 0 }) })}>
          <ProgressBar
            label={t('used')}
            parts={[{ share: used / overdraft.limit, colour: 'amber' }]}
          />
        </BalanceGauge>
        {due && <DueNotice due={due} by="what" onPress={() => pay(due)} />}
        <InterestEstimate
          accrued={usage.interest.accrued}
          estimate={estimate}
          rate={overdraft.monthlyRate}
        />
      </View>
      <Band />
      <SectionTitle title={t('log')} />
    </>
  );
}

export function OverdraftView() {
  const { t } = useTranslation('overdrafts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const usage = useOverdraft(id);
  if (!usage) return <MissingScreen />;

  const open = (path: string) => () => router.navigate(`/overdraft/${id}/${path}`);
  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={usage.overdraft.bank}
          menu={[
            {
              label: t('movements.interest.add'),
              icon: 'receipt-outline',
              onPress: open('movement?kind=interestPaid'),
            },
            ...debtMenu('overdraft', id, planOverdraftRemoval(usage)),
          ]}
        />
      }
      footer={
        <>
          <Button
            variant="outlined"
            label={t('movements.draw.add')}
            onPress={open('movement?kind=draw')}
            className="flex-1"
          />
          <Button
            label={t('movements.payment.add')}
            disabled={usage.payoff === 0}
            onPress={open('movement')}
            className="flex-1"
          />
        </>
      }>
      <List
        data={usage.movements}
        keyExtractor={(movement) => movement.id}
        ListHeaderComponent={<Summary usage={usage} />}
        ListEmptyComponent={<Text tone="muted">{t('emptyLog')}</Text>}
        renderItem={({ item }) => (
          <MovementRow movement={item} onPress={open(`movement?movementId=${item.id}`)} />
        )}
      />
    </Screen>
  );
}
