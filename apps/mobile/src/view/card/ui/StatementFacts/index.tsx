import { addMonths } from '@kesedar/core/calendar';
import { isCutStatement, statementOfMonth, type StatementSummary } from '@kesedar/core/card';
import { MINIMUM_PAYMENT, ruleOn } from '@kesedar/core/regulation';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useCardFormat, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { Badge, BigAmount, Fact, IconButton, Panel, Text } from '~/shared/ui';

export function StatementFacts({ statement, ledger }: CardProps & { statement: StatementSummary }) {
  const { t } = useTranslation('cards');
  const format = useCardFormat(ledger);
  const { month, amount, cutDate, dueDate, payBy } = statement;
  const cut = isCutStatement(statement) ? statement : undefined;
  const uncut = statement === ledger.openStatement ? 'soFar' : 'expected';
  const minimum = t('statement.minimum');

  const turning = (by: number) => {
    const neighbour = statementOfMonth(ledger, addMonths(month, by));
    return { disabled: !neighbour, onPress: () => router.setParams({ month: neighbour?.month }) };
  };

  return (
    <>
      <Text tone="muted">{t(`statement.${cut ? 'debt' : uncut}`)}</Text>
      <BigAmount value={format.kurus(amount)} />
      <View className="-mr-3 mb-1 flex-row items-center">
        <Badge
          label={t(cut?.printed ? 'statement.printed' : 'statement.computed')}
          tone={cut?.printed ? 'info' : 'muted'}
        />
        <View className="grow" />
        <IconButton icon="chevron-back" label={t('statement.previous')} {...turning(-1)} />
        <IconButton icon="chevron-forward" label={t('statement.next')} {...turning(1)} />
      </View>
      <Panel>
        <Fact label={t('statement.cutDate')} value={format.day(cutDate)} />
        <Fact label={t('statement.dueDate')} value={format.weekday(dueDate)} />
        {payBy > dueDate && <Fact label={t('statement.payBy')} value={format.weekday(payBy)} />}
        {cut && amount > 0 && (
          <>
            <Fact
              label={cut.minimumIsEstimate ? t('due.estimated', { text: minimum }) : minimum}
              value={format.kurus(cut.minimum)}
            />
            <Fact label={t('statement.paidAfter')} value={format.kurus(cut.paid)} />
            {cut === ledger.closedStatement && ledger.closed !== amount && (
              <Fact label={t('statement.left')} value={format.kurus(ledger.closed)} />
            )}
          </>
        )}
      </Panel>
      {cut?.minimumIsEstimate && cut.minimum < amount && (
        <Text size="caption" tone="muted" className="mt-2">
          {t('statement.minimumRule', { day: format.day(ruleOn(MINIMUM_PAYMENT, cutDate).from) })}
        </Text>
      )}
    </>
  );
}
