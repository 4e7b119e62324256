import type { Card } from '@kesedar/core/card';
import { isCardReading, isTradeReading, type Reading } from '@kesedar/core/document';
import type { DocumentRow } from '@kesedar/core/import';
import { create } from 'zustand';
import { newId } from '~/shared/lib';

export interface DraftLine {
  row: DocumentRow;
  asRead: DocumentRow;
  chosen?: boolean;
}

/** A document under review. Nothing of it is stored before Confirm. */
export interface Draft {
  batchId: string;
  readAt: number;
  reading: Reading;
  lines: DraftLine[];
  /** The card the user chose or described, in place of the one that matches by number. */
  card?: Card;
}

const useStore = create<{ draft?: Draft }>(() => ({}));

export const useDraft = () => useStore(({ draft }) => draft);

export const startDraft = (reading: Reading) =>
  useStore.setState({
    draft: {
      batchId: newId(),
      readAt: Date.now(),
      reading,
      lines:
        isCardReading(reading) || isTradeReading(reading)
          ? reading.rows.map((row) => ({ row, asRead: row }))
          : [],
    },
  });

const change = (changeOf: (draft: Draft) => Partial<Draft>) =>
  useStore.setState(({ draft }) => ({ draft: draft && { ...draft, ...changeOf(draft) } }));

export const chooseCard = (card: Card) => change(() => ({ card }));

export const changeLine = (index: number, line: Partial<DraftLine>) =>
  change(({ lines }) => ({
    lines: lines.map((old, at) => (at === index ? { ...old, ...line } : old)),
  }));

export const addLine = (row: DocumentRow) =>
  change(({ lines }) => ({ lines: [...lines, { row, asRead: row, chosen: true }] }));
