import type { DebtKind } from '@kesedar/core/debt';
import { useTranslation } from '~/shared/i18n';
import { Row, Tile } from '~/shared/ui';
import { startDebt } from '../../model/newDebt';
import { DEBT_DISPLAYS } from '../../model/table';
import { useDebts } from '../../model/useDebts';

function AddFirst({ kind }: { kind: DebtKind }) {
  const { t } = useTranslation('debts');
  return (
    <Row
      leading={<Tile icon="add" />}
      title={t(`kinds.${kind}.add`)}
      subtitle={t(`kinds.${kind}.hint`)}
      tone="muted"
      onPress={() => startDebt(kind)}
    />
  );
}

/** Every debt of one kind, or the way to add the first. */
export function DebtRows<Kind extends DebtKind>({ kind }: { kind: Kind }) {
  const accounts = useDebts().accounts[kind];
  return accounts.length === 0 ? <AddFirst kind={kind} /> : DEBT_DISPLAYS[kind].rowsOf(accounts);
}
