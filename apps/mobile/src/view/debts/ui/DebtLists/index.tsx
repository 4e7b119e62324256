import { DEBT_KINDS, type DebtOverview } from '@kesedar/core/debt';
import { partition } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { DebtRows } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { SectionTitle } from '~/shared/ui';

export function DebtLists({ debts: { owed, accounts } }: { debts: DebtOverview }) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const inUseFirst = partition(DEBT_KINDS, (kind) => accounts[kind].length > 0).flat();
  return inUseFirst.map((kind) => (
    <Fragment key={kind}>
      <SectionTitle
        title={t(`sections.${kind}`)}
        aside={owed[kind] > 0 && format.kurus(owed[kind], { decimals: 0 })}
      />
      <DebtRows kind={kind} />
    </Fragment>
  ));
}
