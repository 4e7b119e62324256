import { expectedStatement } from '@kesedar/core/card';
import { router } from 'expo-router';
import { View } from 'react-native';
import { cardRoutes, useCardFormat, useCardTotals, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { MonthBars, Notice, Panel, SectionTitle, Text } from '~/shared/ui';
import { Balance } from '../Balance';
import { BankFigure } from '../BankFigure';
import { CardFace } from '../CardFace';
import { ClosedStatement } from '../ClosedStatement';
import { ForeignBalance } from '../ForeignBalance';

export function CardSummary({ ledger }: CardProps) {
  const { t } = useTranslation('cards');
  const format = useCardFormat(ledger);
  const { currency, closed, billedInterest, credit, foreign, openStatement, comingStatements } =
    ledger;
  const { overLimit } = useCardTotals(ledger);
  const routes = cardRoutes(ledger);
  const next = expectedStatement(ledger);
  const interest = ledger.closedStatement.unrecordedInterest;
  const later = comingStatements.slice(1);
  const last = later[later.length - 1];
  return (
    <>
      <View className="gap-2 py-1">
        <CardFace ledger={ledger} />
        {overLimit > 0 && (
          <Notice
            icon="alert-circle-outline"
            tone="loss"
            title={t('overLimit', { amount: format.kurus(overLimit) })}
            message={t('overLimitHint')}
          />
        )}
        {credit > 0 && (
          <Notice
            icon="wallet-outline"
            tone="info"
            title={t('inCredit', { amount: format.kurus(credit) })}
            message={t('inCreditHint')}
          />
        )}
        <ClosedStatement ledger={ledger} />
        {interest > 0 && (
          <Notice
            icon="trending-up-outline"
            tone="info"
            title={t('unrecordedInterest', { amount: format.kurus(interest) })}
            message={
              billedInterest > 0
                ? t('billedInterestHint', { amount: format.kurus(closed + billedInterest) })
                : t('unrecordedInterestHint')
            }
            onPress={() => routes.typeStatement()}
          />
        )}
        <View className="flex-row flex-wrap gap-2">
          <Panel onPress={() => routes.statement(openStatement.month)} className="min-w-[48%] grow">
            <Balance ledger={ledger} name="open" />
          </Panel>
          {!currency && (
            <Panel onPress={() => router.navigate('/plans')} className="min-w-[48%] grow">
              <Balance ledger={ledger} name="accumulated" />
            </Panel>
          )}
        </View>
        {foreign.map((balance) => (
          <ForeignBalance key={balance.currency} ledger={balance} />
        ))}
        <BankFigure ledger={ledger} />
      </View>
      {(last ?? next.interest > 0) && (
        <>
          <SectionTitle
            title={t('coming')}
            aside={last && t('ends', { month: format.month(last.month) })}
          />
          <MonthBars
            bars={[next, ...later]}
            highlighted={0}
            onPress={({ month }) => routes.statement(month)}
          />
          {next.interest > 0 && (
            <Text size="caption" tone="muted" className="mt-2">
              {t('nextIncludes', {
                month: format.longMonth(next.month),
                carried: format.kurus(next.carried),
                interest: format.kurus(next.interest),
              })}
            </Text>
          )}
        </>
      )}
    </>
  );
}
