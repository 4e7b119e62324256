import type { TransactionKind, TransactionTerms } from '@kesedar/core/portfolio';
import { router } from 'expo-router';
import { NavigationContext } from 'expo-router/react-navigation';
import { use } from 'react';

/** By the route's name, because for an address the router first sorts and compiles every route. */
export function useOpenHolding() {
  const screen = use(NavigationContext);
  return (id: string) => screen?.navigate('holding/[id]/index', { id });
}

export const openHoldingPage = (id: string, page: 'edit' | 'price' | 'balance' | 'insights') =>
  router.navigate(`/holding/${id}/${page}`);

export type GivenTerms = Partial<
  Pick<TransactionTerms, 'date' | 'quantity' | 'unitPrice' | 'total'>
>;

export const addTransaction = (holdingId: string, kind: TransactionKind, given?: GivenTerms) =>
  router.navigate({ pathname: `/holding/${holdingId}/transaction`, params: { kind, ...given } });

export const openFoundActions = () => router.navigate('/holding/actions');
