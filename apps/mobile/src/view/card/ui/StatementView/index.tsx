import {
  isCutStatement,
  statementLines,
  statementOfMonth,
  type StatementLine,
} from '@kesedar/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { withRoutedCard, type CardProps } from '~/entity/card';
import { useFormat } from '~/shared/format';
import {
  Fact,
  Header,
  List,
  MissingScreen,
  Row,
  Rule,
  Screen,
  SectionTitle,
  Text,
  Tile,
} from '~/shared/ui';
import { statementMenu } from '../../model/menus';
import { PaymentRow } from '../PaymentRow';
import { SpendRow } from '../SpendRow';
import { StatementFacts } from '../StatementFacts';

const ICONS = {
  broughtForward: 'return-down-forward-outline',
  notItemised: 'ellipsis-horizontal-outline',
  creditMoved: 'swap-horizontal-outline',
} as const;

function Line({ line, standing }: CardProps & { line: StatementLine }) {
  const { t } = useTranslation('cards', { keyPrefix: 'statement' });
  const format = useFormat();
  const value = format.kurus(line.amount);
  if (line.kind === 'payment') return <PaymentRow payment={line.payment} standing={standing} />;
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
  const { spend, part } = line;
  const isPart = typeof part === 'number';
  return (
    <SpendRow
      spend={spend}
      standing={standing}
      part={isPart && spend.instalments > 1 ? part : undefined}
      details={[format.nearDay(spend.date, standing.today), !isPart && t(part)]}
      value={value}
    />
  );
}

export const StatementView = withRoutedCard(function Statement({ standing }) {
  const { t } = useTranslation('cards', { keyPrefix: 'statement' });
  const format = useFormat();
  const { month } = useLocalSearchParams<{ month: string }>();
  const statement = statementOfMonth(standing, month);
  const lines = useMemo(
    () => statement && statementLines(standing, statement),
    [standing, statement]
  );
  if (!statement) return <MissingScreen />;
  const menu = isCutStatement(statement) ? statementMenu(standing.card.id, statement) : undefined;
  return (
    <Screen scroll={false} header={<Header title={format.longMonth(month)} menu={menu} />}>
      <List
        data={lines}
        getItemType={(line) => line.kind}
        renderItem={({ item }) => <Line line={item} standing={standing} />}
        ListHeaderComponent={
          <>
            <StatementFacts statement={statement} standing={standing} />
            <SectionTitle title={t('lines')} aside={standing.card.name} />
          </>
        }
        ListEmptyComponent={
          <Text tone="muted" className="pb-2">
            {t('empty')}
          </Text>
        }
        ListFooterComponent={
          <>
            <Rule />
            <Fact label={t('total')} value={format.kurus(statement.amount)} />
          </>
        }
      />
    </Screen>
  );
});
