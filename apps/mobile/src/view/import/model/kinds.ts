// How each kind of document looks. Its name is `imports:types.<kind>`.
import type { DocType, ReadingOf } from '@kesedar/core/document';
import type { ComponentType } from 'react';
import { AssetPreview } from '../ui/AssetPreview';
import { AssetRowForm } from '../ui/AssetRowForm';
import { CardRowForm } from '../ui/CardRowForm';
import { LoanPreview } from '../ui/LoanPreview';
import { LoanRowForm } from '../ui/LoanRowForm';
import { StatementPreview } from '../ui/StatementPreview';
import { SummaryPreview } from '../ui/SummaryPreview';
import type { DocumentTile, PreviewProps, RowFormProps } from './props';

interface DocumentDisplay<Type extends DocType> {
  tile: DocumentTile;
  Preview: ComponentType<PreviewProps<ReadingOf<Type>>>;
  /** Absent where rows are whole records, which are edited once they are in. */
  RowForm?: ComponentType<RowFormProps<object>>;
}

const assets = { Preview: AssetPreview, RowForm: AssetRowForm };

export const DOCUMENT_DISPLAYS: { [Type in DocType]: DocumentDisplay<Type> } = {
  cardStatement: {
    tile: { icon: 'document-text-outline', tone: 'info' },
    Preview: StatementPreview,
    RowForm: CardRowForm,
  },
  midPeriod: {
    tile: { icon: 'time-outline', tone: 'info' },
    Preview: SummaryPreview,
    RowForm: CardRowForm,
  },
  fundTx: { tile: { icon: 'grid-outline', tone: 'gain' }, ...assets },
  metalReceipt: { tile: { icon: 'layers-outline', tone: 'gold' }, ...assets },
  holdingList: { tile: { icon: 'list-outline', tone: 'gain' }, ...assets },
  loanPlan: {
    tile: { icon: 'calendar-outline', tone: 'info' },
    Preview: LoanPreview,
    RowForm: LoanRowForm,
  },
  ownExport: { tile: { icon: 'swap-vertical-outline', tone: 'gain' }, Preview: AssetPreview },
};
