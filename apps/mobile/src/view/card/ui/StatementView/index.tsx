import {
  isCutStatement,
  statementLines,
  statementNearest,
  type StatementLine,
} from '@kesedar/core/card';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useCardFormat, useSpendDate, withRoutedCard, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { Header, List, Row, Screen, SectionTitle, Text, Tile } from '~/shared/ui';
import { statementMenu } from '../../model/menus';
import { PaymentRow } from '../PaymentRow';
import { SpendRow } from '../SpendRow';
import { StatementFacts } from '../StatementFacts';
import { StatementTotal } from '../StatementTotal';

const ICONS = {
  broughtForward: 'return-down-forward-outline',
  notItemised: 'ellipsis-horizontal-outline',
} as const;

function Line({ line, ledger }: CardProps & { line: StatementLine }) {
  const { t } = useTranslation('cards', { keyPrefix: 'statement' });
  const format = useCardFormat(ledger);
  const dateOf = useSpendDate(ledger);
  const value = format.kurus(line.amount);
  if (line.kind === 'payment') return <PaymentRow payment={line.payment} ledger={ledger} />;
  if (line.kind !== 'charge') {
    return (
      <Row
        leading={<Tile icon={ICONS[line.kind]} />}
        title={t(`${line.kind}.title`)}
        subtitle={t(`${line.kind}.hint`)}
        value={value}
      />
    );
  }
  const { spend, part, interest } = line;
  const isPart = typeof part === 'number';
  return (
    <SpendRow
      spend={spend}
      ledger={ledger}
      part={isPart && spend.instalments > 1 ? part : undefined}
      details={[dateOf(spend, (day) => format.nearDay(day, ledger.today)), !isPart && t(part)]}
      value={value}
      note={interest > 0 ? t('ofItInterest', { amount: format.kurus(interest) }) : undefined}
    />
  );
}

export const StatementView = withRoutedCard(function Statement({ ledger }) {
  const { t } = useTranslation('cards', { keyPrefix: 'statement' });
  const format = useCardFormat(ledger);
  const { month } = useLocalSearchParams<{ month: string }>();
  // Closing or deleting a plan can take away the very statement that is being read.
  const statement = statementNearest(ledger, month);
  const lines = useMemo(() => statementLines(ledger, statement), [ledger, statement]);
  const menu = isCutStatement(statement) ? statementMenu(ledger, statement) : undefined;
  return (
    <Screen
      scroll={false}
      header={<Header title={format.longMonth(statement.month)} menu={menu} />}>
      <List
        data={lines}
        getItemType={(line) => line.kind}
        renderItem={({ item }) => <Line line={item} ledger={ledger} />}
        ListHeaderComponent={
          <>
            <StatementFacts statement={statement} ledger={ledger} />
            <SectionTitle title={t('lines')} aside={ledger.card.name} />
          </>
        }
        ListEmptyComponent={
          <Text tone="muted" className="pb-2">
            {t('empty')}
          </Text>
        }
        ListFooterComponent={<StatementTotal ledger={ledger} statement={statement} lines={lines} />}
      />
    </Screen>
  );
});
