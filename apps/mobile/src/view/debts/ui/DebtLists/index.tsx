import { DEBT_KINDS, type DebtOverview } from '@kesedar/core/debt';
import { Fragment } from 'react';
import { DebtRows } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { SectionTitle } from '~/shared/ui';

export function DebtLists({ debts: { owed, accounts } }: { debts: DebtOverview }) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  return DEBT_KINDS.filter((kind) => accounts[kind].length > 0).map((kind) => (
    <Fragment key={kind}>
      <SectionTitle
        title={t(`sections.${kind}`)}
        aside={owed[kind] > 0 && format.kurus(owed[kind], { decimals: 0 })}
      />
      <DebtRows kind={kind} />
    </Fragment>
  ));
}
