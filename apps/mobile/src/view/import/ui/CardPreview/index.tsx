import type { Book } from '@kesedar/core/book';
import type { Card } from '@kesedar/core/card';
import type { CardRow } from '@kesedar/core/document';
import {
  interimFigures,
  numbersOf,
  planCardImport,
  type StatementFigures,
  type SummaryFigures,
} from '@kesedar/core/import';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { cardRoutes } from '~/entity/card';
import { useBook } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { showMenu, TextLink } from '~/shared/ui';
import { applyImport } from '../../model/applyImport';
import { chooseCard, type Draft } from '../../model/draft';
import { useLines } from '../../model/useLines';
import { DocumentHead } from '../DocumentHead';
import { LineList } from '../LineList';
import { PreviewScreen } from '../PreviewScreen';
import { SumCheck } from '../SumCheck';

export interface CardPreviewProps {
  draft: Draft;
  card?: Card;
}

type Figures = StatementFigures | SummaryFigures;

interface FormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  schema: z.ZodType<Output>;
  children: ReactNode;
}

const describeNewCard = () => router.navigate('/import/card');

/** What a statement and a mid-period summary share: the card, the rows and Confirm. */
export function CardPreview<Input extends FieldValues, Output extends Figures>({
  draft,
  card,
  form,
  schema,
  children,
}: CardPreviewProps & FormProps<Input, Output>) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const today = useToday();
  const book = useBook();
  const lines = useLines<CardRow>(draft, card?.id);
  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  const { reading, batchId } = draft;

  const plan =
    card &&
    lines &&
    ((records: Book, figures: Figures = interimFigures(reading, card, today)) =>
      planCardImport(records, { card, numbers: numbersOf(reading), figures, lines }, batchId));
  const judged =
    plan?.(book, typed).lines ?? lines?.map((line) => ({ ...line, included: line.chosen ?? true }));

  const offerCards = () =>
    showMenu(t('card.which'), [
      ...book.Card.map((option) => ({
        icon: 'card-outline' as const,
        label: option.name,
        hint: `•••• ${option.last4}`,
        selected: option.id === card?.id,
        onPress: () => chooseCard(option),
      })),
      {
        icon: 'add',
        tone: 'gain',
        label: t('card.create'),
        onPress: describeNewCard,
      },
    ]);
  const askForCard = book.Card.length > 0 ? offerCards : describeNewCard;
  const asking = book.Card.length > 0 ? 'card.choose' : 'card.create';

  async function confirm(figures: Figures) {
    if (!card) void askForCard();
    if (!card || !plan) return false;
    await applyImport(draft, (records) => plan(records, figures));
    return () => {
      router.dismissTo('/debts');
      // Undo would take a new card away from under its own screen.
      if (book.Card.some(({ id }) => id === card.id)) cardRoutes({ card }).detail();
    };
  }

  const describe = ({
    row: { date, description, amount, kind, part, parts },
  }: {
    row: CardRow;
  }) => ({
    title: description || t(`kinds.${kind}`),
    details: [
      format.nearDay(date, today),
      kind !== 'purchase' && t(`kinds.${kind}`),
      part !== undefined && t(parts ? 'partOf' : 'part', { part, parts }),
    ],
    value: format.money(kind === 'payment' || kind === 'refund' ? -amount : amount),
  });

  return (
    <PreviewScreen draft={draft} form={form} onConfirm={confirm}>
      <DocumentHead
        reading={reading}
        subject={
          card
            ? `${card.name} · •••• ${card.last4}`
            : t(reading.last4 ? 'card.unknown' : 'card.which', { last4: reading.last4 })
        }
        action={
          <TextLink
            label={t(card ? 'card.change' : asking)}
            onPress={askForCard}
            className="justify-end"
          />
        }
      />
      {children}
      {typed && judged && (
        <SumCheck fields={reading.fields} figures={typed} rows={judged.map(({ row }) => row)} />
      )}
      <LineList<{ row: CardRow }>
        title={t('spending')}
        draft={draft}
        lines={judged}
        describe={describe}
      />
    </PreviewScreen>
  );
}
