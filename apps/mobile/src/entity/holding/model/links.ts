import type { TransactionKind } from '@kesedar/core/portfolio';
import { router } from 'expo-router';

export const openHolding = (id: string, page?: 'edit' | 'price' | 'insights') =>
  router.navigate(page ? `/holding/${id}/${page}` : `/holding/${id}`);

export const addTransaction = (holdingId: string, kind: TransactionKind) =>
  router.navigate(`/holding/${holdingId}/transaction?kind=${kind}`);
