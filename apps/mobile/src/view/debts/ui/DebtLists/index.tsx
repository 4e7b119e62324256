import { DEBT_KINDS, type DebtKind, type DebtOverview } from '@kesedar/core/debt';
import { useTranslation } from 'react-i18next';
import { DEBT_DISPLAYS, startDebt } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { Row, SectionTitle, Tile } from '~/shared/ui';

const rowsOf = <Kind extends DebtKind>(kind: Kind, { accounts }: DebtOverview) =>
  DEBT_DISPLAYS[kind].rowsOf(accounts[kind]);

function DebtSection({ debts, kind }: { debts: DebtOverview; kind: DebtKind }) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const empty = debts.accounts[kind].length === 0;
  return (
    <>
      <SectionTitle
        title={t(`sections.${kind}`)}
        aside={!empty && format.kurus(debts.owed[kind], { decimals: 0 })}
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
        rowsOf(kind, debts)
      )}
    </>
  );
}

export function DebtLists({ debts }: { debts: DebtOverview }) {
  return DEBT_KINDS.map((kind) => <DebtSection key={kind} debts={debts} kind={kind} />);
}
