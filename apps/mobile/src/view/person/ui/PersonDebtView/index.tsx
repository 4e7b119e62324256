import { liraValueOf } from '@kesedar/core/debt';
import { LIRA } from '@kesedar/core/market';
import { planPersonDebtRemoval, type PersonLedger } from '@kesedar/core/person';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import {
  BalanceGauge,
  debtMenu,
  DueNotice,
  sumText,
  useNextDue,
  usePayDue,
  usePersonDebt,
} from '~/entity/debt';
import { PriceStatus, useQuotes } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import {
  Band,
  Button,
  dotted,
  Fact,
  Header,
  MissingScreen,
  Notice,
  Panel,
  ProgressBar,
  Row,
  Screen,
  SectionTitle,
  Tile,
} from '~/shared/ui';

function Summary({ ledger: { debt, left, repaid } }: { ledger: PersonLedger }) {
  const { t } = useTranslation('persons');
  const format = useFormat();
  const due = useNextDue(debt.id);
  const pay = usePayDue({ offerDetails: false });
  const value = liraValueOf(left, useQuotes());
  const progress = t('repaid', { sum: sumText({ unit: debt.unit, amount: repaid }, format) });
  return (
    <View className="gap-2">
      <BalanceGauge
        label={t(`${debt.direction}.owes`)}
        amount={left.amount}
        unit={left.unit}
        left={progress}
        right={t('inAll', { sum: sumText(debt, format) })}>
        <ProgressBar label={progress} parts={[{ share: repaid / debt.amount, colour: 'action' }]} />
      </BalanceGauge>
      {left.amount === 0 && <Notice icon="checkmark-done" tone="gain" title={t('settled')} />}
      {due && <DueNotice due={due} by="name" onPress={() => pay(due)} />}
      {left.amount > 0 && left.unit !== LIRA.id && (
        <Panel>
          <Fact
            label={t(`${debt.direction}.worth`)}
            value={value === null ? '–' : format.kurus(value)}
          />
          <PriceStatus />
        </Panel>
      )}
    </View>
  );
}

export function PersonDebtView() {
  const { t } = useTranslation('persons');
  const format = useFormat();
  const today = useToday();
  const { id } = useLocalSearchParams<{ id: string }>();
  const ledger = usePersonDebt(id);
  if (!ledger) return <MissingScreen />;

  const { debt, left, repayments } = ledger;
  const open = (path: string) => () => router.navigate(`/person/${id}/${path}`);
  return (
    <Screen
      header={
        <Header title={debt.person} menu={debtMenu('person', id, planPersonDebtRemoval(ledger))} />
      }
      footer={
        left.amount > 0 && (
          <Button label={t('repayment.add')} onPress={open('repayment')} className="flex-1" />
        )
      }>
      <Summary ledger={ledger} />
      <Band />
      <SectionTitle title={t('history')} />
      {repayments.map((repayment) => (
        <Row
          key={repayment.id}
          leading={<Tile icon="arrow-undo-outline" tone="gain" />}
          title={t('repayment.label')}
          subtitle={format.nearDay(repayment.date, today)}
          value={sumText({ unit: debt.unit, amount: repayment.amount }, format)}
          valueTone="gain"
          onPress={open(`repayment?repaymentId=${repayment.id}`)}
        />
      ))}
      <Row
        leading={<Tile icon="people-outline" tone="gold" />}
        title={t(`${debt.direction}.label`)}
        subtitle={dotted(format.nearDay(debt.date, today), debt.note)}
        value={sumText(debt, format)}
        onPress={open('edit')}
      />
    </Screen>
  );
}
