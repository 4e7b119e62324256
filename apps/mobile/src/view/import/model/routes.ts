import type { DocumentRow, JudgedLine } from '@kesedar/core/import';
import { router } from 'expo-router';
import { startCorrecting, startRow } from './draft';

export function openRow(index: number, line?: JudgedLine<unknown>) {
  startCorrecting(line);
  router.navigate({ pathname: '/import/row', params: { index } });
}

export function openNewRow(row: Partial<DocumentRow> = {}) {
  startRow(row);
  router.navigate('/import/row');
}
