import type { Book } from '@kesedar/core/book';
import { isLoss } from '@kesedar/core/document';
import {
  effectiveWrites,
  foreignPartsOf,
  isAllRecorded,
  unresolvedLines,
  type ImportPlan,
  type PlanQuestion,
} from '@kesedar/core/import';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBook } from '~/shared/db';
import { FormScreen, useDiscardGuard, type SchemaForm } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { confirmFirst, showMenu, showToast, Skeleton } from '~/shared/ui';
import { applyImport } from '../../model/applyImport';
import type { Draft } from '../../model/draft';
import type { PreviewProps } from '../../model/props';
import { useQuestions } from '../../model/useQuestions';
import { DocumentHead } from '../DocumentHead';
import { QuestionPanel } from '../QuestionPanel';

type PlanOn = (book: Book) => ImportPlan;

interface PreviewScreenProps<Input extends FieldValues, Output> extends PreviewProps {
  subject: string;
  action?: ReactNode;
  form: SchemaForm<Input, Output>;
  questions?: readonly PlanQuestion[];
  /** Gives nothing while the screen still has something to ask. */
  prepare: (figures: Output) => PlanOn | undefined;
  /** Leads to the result. */
  onApplied: () => void;
  children: ReactNode;
}

const isCorrected = ({ card, lines }: Draft) =>
  Boolean(card) || lines.some(({ corrected, chosen }) => corrected || chosen !== undefined);

export function PreviewScreen<Input extends FieldValues, Output>({
  draft,
  form,
  questions: ofPlan,
  prepare,
  onApplied,
  children,
  ...head
}: PreviewScreenProps<Input, Output>) {
  const { t } = useTranslation('imports');
  const book = useBook();
  const { questions, isReading } = useQuestions(ofPlan);
  const [applied, setApplied] = useState(false);
  // The rows and the card lie outside the form, which asks only about its own fields.
  useDiscardGuard(isCorrected(draft) && !applied);

  async function mayApply({ lines, writes }: ImportPlan) {
    const count =
      unresolvedLines(lines).length +
      (draft.reading.leftOut ?? []).filter(isLoss).length +
      foreignPartsOf(draft.reading).untaken.length;
    if ((count > 0 || !isAllRecorded(lines)) && effectiveWrites(book, writes).length === 0) {
      showToast(t('nothingTicked'), { icon: 'alert-circle' });
      return false;
    }
    return (
      count === 0 ||
      confirmFirst({
        title: t('unresolved.title', { count }),
        message: t('unresolved.message'),
        confirm: t('unresolved.confirm'),
        cancel: t('unresolved.cancel'),
        variant: 'filled',
      })
    );
  }

  async function confirm(figures: Output) {
    const open = questions.find(({ isOpen }) => isOpen);
    if (open && !isReading) void showMenu(open.title, open.options);
    const planOn = !open && !isReading && prepare(figures);
    const plan = planOn && planOn(book);
    if (!planOn || !plan || !(await mayApply(plan))) return false;
    await applyImport(draft, (records) => (records === book ? plan : planOn(records)));
    setApplied(true);
    return onApplied;
  }

  return (
    <FormScreen form={form} title={t('check')} saveLabel={t('confirm')} onSave={confirm}>
      <DocumentHead {...head} reading={draft.reading} />
      {isReading ? (
        <Skeleton rows={4} />
      ) : (
        <>
          {questions.map((question) => (
            <QuestionPanel key={question.id} {...question} />
          ))}
          {children}
        </>
      )}
    </FormScreen>
  );
}
