import type { Book } from '@kesedar/core/book';
import type { Card } from '@kesedar/core/card';
import { billedAmount, type CardReading } from '@kesedar/core/document';
import {
  isIncluded,
  type CardPlan,
  type CardReview,
  type ImportContext,
  type JudgedLine,
  type ListedCardRow,
  type StatementFigures,
  type SummaryFigures,
} from '@kesedar/core/import';
import { toLira } from '@kesedar/core/money';
import { compact, isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { cardRoutes } from '~/entity/card';
import { useBook } from '~/shared/db';
import type { SchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Band, showMenu, TextLink } from '~/shared/ui';
import { chooseCard } from '../../model/draft';
import type { PreviewProps } from '../../model/props';
import { useLines } from '../../model/useLines';
import { CardOutcome } from '../CardOutcome';
import { LineList } from '../LineList';
import { PreviewScreen } from '../PreviewScreen';
import { SumCheck } from '../SumCheck';

interface CardPreviewProps<Input extends FieldValues, Figures> extends PreviewProps<CardReading> {
  card?: Card;
  form: SchemaForm<Input, Figures>;
  schema: z.ZodType<Figures>;
  /** Plans without `figures` while one of them is missing or half typed. */
  plan: (book: Book, review: CardReview<Figures | undefined>, context: ImportContext) => CardPlan;
  children: ReactNode;
}

type ShownLine = JudgedLine<ListedCardRow, { date: string; description?: string }>;

const describeNewCard = () => router.navigate('/import/card');

/** What a statement and a mid-period summary share: the card, the rows and Confirm. */
export function CardPreview<
  Input extends FieldValues,
  Figures extends StatementFigures | SummaryFigures,
>({ draft, tile, card, form, schema, plan, children }: CardPreviewProps<Input, Figures>) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const today = useToday();
  const book = useBook();
  const lines = useLines<ListedCardRow>(draft, card?.id);
  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  const { reading, answers } = draft;

  const planWith = (figures: Figures | undefined) =>
    card &&
    lines &&
    ((records: Book) => plan(records, { reading, card, figures, lines, answers }, draft));
  const planned = planWith(typed)?.(book);
  const judged: ShownLine[] | undefined =
    planned?.lines ?? lines?.map((line) => ({ ...line, included: isIncluded(line) }));
  const liraRows = judged?.map(({ row }) => row).filter(({ currency }) => !currency);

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

  function prepare(figures: Figures) {
    if (!card) void askForCard();
    const planOn = planWith(figures);
    const shown = isEqual(figures, typed) && planned;
    return planOn && ((records: Book) => (shown && records === book ? shown : planOn(records)));
  }

  function showCard() {
    router.dismissTo('/debts');
    // Undo would take a new card away from under its own screen.
    if (card && book.Card.includes(card)) cardRoutes({ card }).detail();
  }

  function describe({ row, match }: ShownLine) {
    const { date, description, kind, part, parts } = row;
    return {
      title: description || t(`kinds.${kind}`),
      details: [
        format.nearDay(date, today),
        kind !== 'purchase' && t(`kinds.${kind}`),
        part !== undefined && t(parts ? 'partOf' : 'part', { part, parts }),
        match && 'closes' in match && t('closesPlan'),
      ],
      value: format.money(toLira(billedAmount(row)), row.currency),
      record: match && compact([match.description, format.shortDay(match.date)]).join(', '),
    };
  }

  return (
    <PreviewScreen
      {...{ draft, tile, form, prepare }}
      questions={planned?.questions}
      onApplied={showCard}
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
      }>
      {children}
      {typed && liraRows && <SumCheck fields={reading.fields} figures={typed} rows={liraRows} />}
      <View className="-mt-4">
        <Band />
      </View>
      <LineList title={t('spending')} draft={draft} lines={judged} describe={describe} />
      {card && typed && planned && (
        <CardOutcome book={book} card={card} writes={planned.writes} now={draft.now} />
      )}
    </PreviewScreen>
  );
}
