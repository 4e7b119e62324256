import type { Reading } from '@kesedar/core/document';
import type { DocumentRow } from '@kesedar/core/import';
import type { ReactNode } from 'react';
import type { Tint } from '~/shared/theme';
import type { IconName } from '~/shared/ui';
import type { Draft } from './draft';

export interface DocumentTile {
  icon: IconName;
  tone: Tint;
}

export interface PreviewProps<Read extends Reading = Reading> {
  draft: Draft<Read>;
  tile: DocumentTile;
}

export interface RowFormProps<Row> {
  title: string;
  row: Partial<Row>;
  /** Stands above the fields. */
  notice?: ReactNode;
  onSave: (row: DocumentRow) => Promise<void>;
}
