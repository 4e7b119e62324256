import type { TransactionKind, TransactionTerms } from '@kesedar/core/portfolio';
import { router } from 'expo-router';

export const openHolding = (id: string, page?: 'edit' | 'price' | 'balance' | 'insights') =>
  router.navigate(page ? `/holding/${id}/${page}` : `/holding/${id}`);

export type GivenTerms = Partial<
  Pick<TransactionTerms, 'date' | 'quantity' | 'unitPrice' | 'total'>
>;

export const addTransaction = (holdingId: string, kind: TransactionKind, given?: GivenTerms) =>
  router.navigate({ pathname: `/holding/${holdingId}/transaction`, params: { kind, ...given } });

export const openFoundActions = () => router.navigate('/holding/actions');
