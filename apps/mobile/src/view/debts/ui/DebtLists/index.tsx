import type { DebtOverview } from '@kesedar/core/debt';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '~/entity/card';
import { startDebt, type DebtKind } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { Row, SectionTitle, TextLink, Tile } from '~/shared/ui';
import { LoanRow } from '../LoanRow';
import { OverdraftRow } from '../OverdraftRow';

interface DebtSectionProps {
  debts: DebtOverview;
  kind: DebtKind;
  children: ReactNode;
}

function DebtSection({ debts, kind, children }: DebtSectionProps) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const list = `${kind}s` as const;
  const empty = debts[list].length === 0;
  return (
    <>
      <SectionTitle
        title={t(`sections.${list}`)}
        aside={!empty && format.kurus(debts.owed[list], { decimals: 0 })}
      />
      {empty ? (
        <Row
          leading={<Tile icon="add" />}
          title={t(`kinds.${kind}.add`)}
          subtitle={t(`kinds.${kind}.hint`)}
          tone="muted"
          onPress={() => startDebt(kind)}
        />
      ) : (
        children
      )}
    </>
  );
}

export function DebtLists({ debts }: { debts: DebtOverview }) {
  const { t } = useTranslation('cards');
  return (
    <>
      <DebtSection debts={debts} kind="card">
        {debts.cards.map((ledger) => (
          <CardRow key={ledger.card.id} ledger={ledger} />
        ))}
        <TextLink
          chevron
          label={t('plans.title')}
          onPress={() => router.navigate('/plans')}
          className="-my-1 self-start"
        />
      </DebtSection>
      <DebtSection debts={debts} kind="loan">
        {debts.loans.map((repayment) => (
          <LoanRow key={repayment.loan.id} repayment={repayment} />
        ))}
      </DebtSection>
      <DebtSection debts={debts} kind="overdraft">
        {debts.overdrafts.map((usage) => (
          <OverdraftRow key={usage.overdraft.id} usage={usage} />
        ))}
      </DebtSection>
    </>
  );
}
