import type { Card } from '@kesedar/core/card';
import type { DocumentReply, Question, Reading, UnplacedSheet } from '@kesedar/core/document';
import {
  correctedLines,
  linesOfReading,
  type DocumentRow,
  type DraftLine,
  type JudgedLine,
  type PlanAnswer,
  type PlanAnswers,
} from '@kesedar/core/import';
import { unionBy } from 'es-toolkit';
import { create } from 'zustand';
import { discardPicked } from '~/shared/files';
import { currentDay, currentTime, newId } from '~/shared/lib';
import type { Upload } from '../api/readDocument';

/** A reading under review. Nothing of it is stored before Confirm. */
export interface Draft<Read extends Reading = Reading> {
  batchId: string;
  now: number;
  reading: Read;
  lines: DraftLine[];
  answers: PlanAnswers;
  /** The card the user chose or described, in place of the one that matches by number. */
  card?: Card;
  /** What the form for a new row starts with. */
  newRow?: Partial<DocumentRow>;
  /** The row being corrected, as the preview judged it against the records. */
  opened?: JudgedLine<unknown>;
}

/** A document from its first reply until the user leaves. Answering about it reads it again. */
interface Review {
  upload?: Upload;
  sheet?: Omit<UnplacedSheet, 'docType'>;
  questions: Question[];
  draft?: Draft;
}

export const useReview = create<Review>(() => ({ questions: [] }));

export const useDraft = () => useReview(({ draft }) => draft);

export function showReply(upload: Upload, reply: DocumentReply) {
  if (reply.docType === 'unplacedSheet')
    return useReview.setState({ upload, sheet: reply, draft: undefined });
  const lines = linesOfReading(reply, currentDay()).map((line) => ({ ...line, asRead: line.row }));
  useReview.setState(({ questions, draft }) => ({
    upload,
    sheet: reply.sheet,
    questions: unionBy(questions, reply.questions ?? [], ({ about }) => about),
    draft: {
      batchId: newId(),
      now: currentTime(),
      reading: reply,
      lines,
      answers: {},
      card: draft?.card,
    },
  }));
}

/** Forgets the document and removes its copy, unless another has taken its place. */
export function endReview(files = useReview.getState().upload?.files) {
  if (useReview.getState().upload?.files !== files) return;
  files?.forEach(discardPicked);
  useReview.setState({ questions: [] }, true);
}

const change = (changeOf: (draft: Draft) => Partial<Draft>) =>
  useReview.setState(({ draft }) => ({ draft: draft && { ...draft, ...changeOf(draft) } }));

export const chooseCard = (card: Card) => change(() => ({ card }));

export const answerPlan = (id: string, answer: PlanAnswer) =>
  change(({ answers }) => ({ answers: { ...answers, [id]: answer } }));

export function tickLines(indices: readonly number[], chosen: boolean) {
  const ticked = new Set(indices);
  change(({ lines }) => ({
    lines: lines.map((line, index) => (ticked.has(index) ? { ...line, chosen } : line)),
  }));
}

export const correctLine = (index: number, row: DocumentRow) =>
  change(({ lines }) => ({ lines: correctedLines(lines, index, row) }));

export const startCorrecting = (opened: Draft['opened']) => change(() => ({ opened }));

export const startRow = (newRow: Partial<DocumentRow>) => change(() => ({ newRow }));

export const addLine = (row: DocumentRow) =>
  change(({ lines }) => ({ lines: [...lines, { row, asRead: row, chosen: true }] }));
