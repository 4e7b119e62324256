import { isCardReading, type CardRow, type TradeRow } from '@kesedar/core/document';
import type { DocumentRow } from '@kesedar/core/import';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MissingScreen } from '~/shared/ui';
import { addLine, changeLine, useDraft } from '../../model/draft';
import { CardRowForm } from '../CardRowForm';
import { TradeRowForm } from '../TradeRowForm';

/** Edits the row at `index`, or adds one: an opening position when a `symbol` is given. */
export function RowView() {
  const { t } = useTranslation('imports');
  const { index, symbol, date, quantity } = useLocalSearchParams<{
    index?: string;
    symbol?: string;
    date?: string;
    quantity?: string;
  }>();
  const draft = useDraft();
  if (!draft) return <MissingScreen />;

  const edited = draft.lines[Number(index)]?.row;
  const form = {
    title: t(edited ? 'row.edit' : symbol ? 'opening.title' : 'row.add'),
    onSave: async (row: DocumentRow) =>
      edited ? changeLine(Number(index), { row }) : addLine(row),
  };
  return isCardReading(draft.reading) ? (
    <CardRowForm {...form} row={(edited as CardRow | undefined) ?? {}} />
  ) : (
    <TradeRowForm
      {...form}
      row={
        (edited as TradeRow | undefined) ?? {
          symbol,
          date,
          quantity: Number(quantity) || undefined,
        }
      }
    />
  );
}
