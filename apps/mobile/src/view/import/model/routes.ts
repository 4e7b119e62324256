import type { DocumentRow } from '@kesedar/core/import';
import { router } from 'expo-router';
import { startRow } from './draft';

export const openRow = (index: number) =>
  router.navigate({ pathname: '/import/row', params: { index } });

export function openNewRow(row: Partial<DocumentRow> = {}) {
  startRow(row);
  router.navigate('/import/row');
}
