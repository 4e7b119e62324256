import {
  kindOf,
  nextTermsOf,
  transactionFormValues,
  type Position,
  type TransactionKind,
} from '@kesedar/core/portfolio';
import { pick } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { usePositions, type GivenTerms } from '~/entity/holding';
import { useRecord } from '~/shared/db';
import { currentDay } from '~/shared/lib';
import { MissingScreen } from '~/shared/ui';
import { TransactionForm } from '../TransactionForm';

type Params = GivenTerms & { id: string; kind?: string; transactionId?: string };

function NewTransaction({ position, kind }: { position: Position; kind: TransactionKind }) {
  const given = pick(useLocalSearchParams<Params>(), ['date', 'quantity', 'unitPrice', 'total']);
  // Saving changes the position, and the form must not start over while it leaves.
  const [initial] = useState(() =>
    transactionFormValues(kind, position.holding, {
      ...nextTermsOf(position, currentDay()),
      ...given,
    })
  );
  return <TransactionForm initial={initial} />;
}

export function TransactionView() {
  const params = useLocalSearchParams<Params>();
  const position = usePositions().find(({ holding }) => holding.id === params.id);
  const editing = useRecord('Transaction', params.transactionId);
  const destination = useRecord('Holding', editing?.toHoldingId);
  if (position && editing) {
    const initial = transactionFormValues(kindOf(editing), position.holding, editing, destination);
    return <TransactionForm initial={initial} editing={editing} />;
  }
  const kind = position?.rules.transactions.find((allowed) => allowed === params.kind);
  return position && kind ? <NewTransaction position={position} kind={kind} /> : <MissingScreen />;
}
