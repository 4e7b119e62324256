import { kindOf, TRANSACTION_KINDS, transactionFormValues } from '@kesedar/core/portfolio';
import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '~/shared/db';
import { useToday } from '~/shared/lib';
import { MissingScreen } from '~/shared/ui';
import { TransactionForm } from '../TransactionForm';

export function TransactionView() {
  const params = useLocalSearchParams<{ id: string; kind?: string; transactionId?: string }>();
  const holding = useRecord('Holding', params.id);
  const editing = useRecord('Transaction', params.transactionId);
  const today = useToday();
  const kind = editing ? kindOf(editing) : TRANSACTION_KINDS.find((known) => known === params.kind);
  if (!holding || !kind) return <MissingScreen />;
  return (
    <TransactionForm
      initial={transactionFormValues(kind, holding, editing ?? { date: today })}
      editing={editing}
    />
  );
}
