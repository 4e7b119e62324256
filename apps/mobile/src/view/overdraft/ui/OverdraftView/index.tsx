import { planOverdraftRemoval, type OverdraftUsage } from '@kesedar/core/overdraft';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceGauge, debtMenu, useOverdraft } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import {
  Band,
  Button,
  Header,
  List,
  MissingScreen,
  ProgressBar,
  Row,
  Screen,
  SectionTitle,
  Text,
  Tile,
} from '~/shared/ui';
import { InterestEstimate } from '../InterestEstimate';

function Summary({ usage }: { usage: OverdraftUsage }) {
  const { t } = useTranslation(['overdrafts', 'cards']);
  const format = useFormat();
  const { overdraft, used, available, estimate } = usage;
  return (
    <>
      <View className="gap-2">
        <BalanceGauge
          label={t('used')}
          amount={used}
          left={t('cards:available', { amount: format.kurus(available, { decimals: 0 }) })}
          right={t('cards:limit', { amount: format.kurus(overdraft.limit, { decimals: 0 }) })}>
          <ProgressBar
            label={t('used')}
            parts={[{ share: used / overdraft.limit, colour: 'amber' }]}
          />
        </BalanceGauge>
        <InterestEstimate estimate={estimate} rate={overdraft.monthlyRate} />
      </View>
      <Band />
      <SectionTitle title={t('log')} />
    </>
  );
}

export function OverdraftView() {
  const { t } = useTranslation('overdrafts');
  const format = useFormat();
  const today = useToday();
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
          menu={debtMenu('overdraft', id, planOverdraftRemoval(usage))}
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
            disabled={usage.used === 0}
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
        renderItem={({ item }) => {
          const repaid = item.kind === 'payment';
          return (
            <Row
              leading={
                <Tile icon={repaid ? 'arrow-down' : 'arrow-up'} tone={repaid ? 'gain' : 'gold'} />
              }
              title={t(`movements.${item.kind}.label`)}
              subtitle={format.nearDay(item.date, today)}
              value={format.kurus(repaid ? -item.amount : item.amount)}
              valueTone={repaid ? 'gain' : 'ink'}
              onPress={open(`movement?movementId=${item.id}`)}
            />
          );
        }}
      />
    </Screen>
  );
}
