import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cardRoutes, type CardProps } from '~/entity/card';
import { useFormat } from '~/shared/format';
import { MonthBars, Notice, Panel, SectionTitle } from '~/shared/ui';
import { Balance } from '../Balance';
import { BankFigure } from '../BankFigure';
import { CardFace } from '../CardFace';
import { ClosedStatement } from '../ClosedStatement';

export function CardSummary({ ledger }: CardProps) {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const { card, available, credit, openStatement, comingStatements } = ledger;
  const routes = cardRoutes(card.id);
  const last = comingStatements.slice(1).pop();
  return (
    <>
      <View className="gap-2 py-1">
        <CardFace ledger={ledger} />
        {available < 0 && (
          <Notice
            icon="alert-circle-outline"
            tone="loss"
            title={t('overLimit', { amount: format.kurus(-available) })}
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
        <View className="flex-row flex-wrap gap-2">
          <Panel onPress={() => routes.statement(openStatement.month)} className="min-w-[48%] grow">
            <Balance ledger={ledger} name="open" />
          </Panel>
          <Panel onPress={() => router.navigate('/plans')} className="min-w-[48%] grow">
            <Balance ledger={ledger} name="accumulated" />
          </Panel>
        </View>
        <BankFigure ledger={ledger} />
      </View>
      {last && (
        <>
          <SectionTitle
            title={t('coming')}
            aside={t('ends', { month: format.month(last.month) })}
          />
          <MonthBars bars={comingStatements} onPress={({ month }) => routes.statement(month)} />
        </>
      )}
    </>
  );
}
