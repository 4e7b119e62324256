import { DEBT_KINDS, type DebtKind } from '@kesedar/core/debt';
import { HOLDING_CLASSES, holdingClassOf, type HoldingClass } from '@kesedar/core/worth';
import { useLocalSearchParams } from 'expo-router';
import { DebtRows } from '~/entity/debt';
import { HoldingRow, useValuation } from '~/entity/holding';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Header, List, MissingScreen, Screen, Text } from '~/shared/ui';

function HoldingsOf({ kind }: { kind: HoldingClass }) {
  const { t } = useTranslation('worth');
  const currency = useSetting('displayCurrency');
  const holdings = useValuation().open.filter((valued) => holdingClassOf(valued) === kind);
  return (
    <Screen scroll={false} header={<Header title={t(`classes.${kind}`)} />}>
      <List
        data={holdings}
        keyExtractor={({ holding }) => holding.id}
        renderItem={({ item }) => <HoldingRow valued={item} currency={currency} />}
        ListEmptyComponent={<Text tone="muted">{t('noneLeft')}</Text>}
      />
    </Screen>
  );
}

function DebtsOf({ kind }: { kind: DebtKind }) {
  const { t } = useTranslation('debts');
  return (
    <Screen header={<Header title={t(`sections.${kind}`)} />}>
      <DebtRows kind={kind} />
    </Screen>
  );
}

/** The records behind one row of Net worth. */
export function WorthRecordsView() {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const holdingClass = HOLDING_CLASSES.find((known) => known === kind);
  const debtKind = DEBT_KINDS.find((known) => known === kind);
  if (holdingClass) return <HoldingsOf kind={holdingClass} />;
  return debtKind ? <DebtsOf kind={debtKind} /> : <MissingScreen />;
}
