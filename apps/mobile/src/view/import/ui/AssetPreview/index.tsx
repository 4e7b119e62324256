import type { Book } from '@kesedar/core/book';
import type { ExportReading, HoldingListReading, TradeReading } from '@kesedar/core/document';
import { IMPORT_KINDS, proposedPlace, type AssetPlan, type AssetRow } from '@kesedar/core/import';
import { kindOf, knownPlaces, placeName } from '@kesedar/core/portfolio';
import { currencySchema } from '@kesedar/core/schema';
import { compact, uniq, uniqBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useHoldingText } from '~/entity/holding';
import { useBook } from '~/shared/db';
import { ChoiceField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { toneOfChange } from '~/shared/theme';
import { dotted, Notice, Span } from '~/shared/ui';
import type { PreviewProps } from '../../model/props';
import { openNewRow } from '../../model/routes';
import { useAssetName } from '../../model/useAssetName';
import { useLines } from '../../model/useLines';
import { AssetOutcome } from '../AssetOutcome';
import { LineList } from '../LineList';
import type { LineWords } from '../LineRow';
import { PreviewScreen } from '../PreviewScreen';

const placeForm = z.object({ place: z.string() });
const MOST_NAMES = 3;

function useLineWords() {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const today = useToday();
  const nameOf = useAssetName();
  const words = useHoldingText();
  function kindOfRow({ side, through, exported }: AssetRow) {
    if (exported) return words.kind(kindOf(exported.terms), exported.holding);
    return side !== 'held' && side !== 'exported' && t(`sides.${through ?? side}`);
  }
  return ({ row, match, heldBack, realisedTry }: AssetPlan['lines'][number]): LineWords => {
    const { quantity, unitPrice, amount, fee, divisor, factor } = row;
    const currency = currencySchema.safeParse(row.currency).data;
    const money = (figure: number) =>
      currency ? format.money(figure, currency) : `${format.quantity(figure)} ${row.currency}`;
    // Its line number and its flag take the room.
    const isBrief = heldBack !== undefined && row.line !== undefined;
    const units = format.quantity(quantity ?? 0);
    const ratio = factor && `${format.quantity(divisor ?? 1)} → ${format.quantity(factor)}`;
    return {
      title: dotted(nameOf(row), kindOfRow(row)),
      details: [
        !isBrief && format.nearDay(row.date, today),
        unitPrice !== undefined && `${units} × ${format.number(unitPrice, { maxDecimals: 6 })}`,
        Boolean(fee) && t('withFee', { fee: money(fee ?? 0) }),
        !isBrief && row.bank && placeName(row.bank),
        !currency && t('otherCurrency'),
      ],
      value: amount ? money(amount) : ratio || units,
      record: match && format.nearDay(match.date, today),
      note: realisedTry && (
        <Span tone={toneOfChange(realisedTry)}>
          {t('realised', { amount: format.money(realisedTry, 'TRY', { signed: true }) })}
        </Span>
      ),
    };
  };
}

export function AssetPreview({
  draft,
  tile,
}: PreviewProps<TradeReading | HoldingListReading | ExportReading>) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const today = useToday();
  const book = useBook();
  const nameOf = useAssetName();
  const describe = useLineWords();
  const { reading, batchId, now } = draft;

  const proposed = proposedPlace(reading, book.Holding);
  const form = useSchemaForm(placeForm, { place: proposed });
  const place = useWatch({ control: form.control, name: 'place' });
  const lines = useLines<AssetRow>(draft);
  const planOn = useCallback(
    (records: Book) =>
      IMPORT_KINDS[reading.docType].plan(records, { place, lines: lines ?? [] }, { batchId, now }),
    [reading.docType, place, lines, batchId, now]
  );
  const plan = useMemo(() => planOn(book), [planOn, book]);

  const fixed = reading.docType === 'ownExport';
  const openings = fixed ? [] : plan.missingOpenings;

  function prepare() {
    const [opening] = openings;
    if (opening) openNewRow(opening);
    if (opening || !lines) return undefined;
    return (records: Book) => (records === book ? plan : planOn(records));
  }

  const things = uniqBy(plan.lines, ({ holding }) => holding.instrumentId);
  const accounts = uniq(compact(plan.lines.map(({ holding }) => holding.bank))).length;
  const subject =
    things.length <= MOST_NAMES
      ? things.map(({ row }) => nameOf(row)).join(', ')
      : dotted(
          t('lines', { count: plan.lines.length + (reading.leftOut?.length ?? 0) }),
          accounts > 1 && t('accounts', { accounts })
        );
  const places = uniq(compact([proposed, ...knownPlaces(book.Holding)]));
  return (
    <PreviewScreen
      {...{ draft, tile, subject, form, prepare }}
      onApplied={() => router.dismissTo('/')}>
      {plan.lines.some(({ row }) => row.bank === undefined) && (
        <ChoiceField
          control="sheet"
          name="place"
          label={t('account')}
          options={[
            { value: '', label: t('noAccount') },
            ...places.map((value) => ({ value, label: placeName(value) })),
          ]}
        />
      )}
      {openings.map((opening) => (
        <Notice
          key={dotted(opening.instrumentId, opening.bank)}
          icon="help-circle-outline"
          title={t('opening.needed', { name: dotted(nameOf(opening), opening.bank) })}
          message={t('opening.why', { quantity: format.quantity(opening.quantity ?? 0) })}
          action={{ label: t('opening.add'), onPress: () => openNewRow(opening) }}
        />
      ))}
      <LineList
        title={t(reading.docType === 'holdingList' ? 'holdings' : 'trades')}
        draft={draft}
        lines={lines && plan.lines}
        describe={describe}
        fixed={fixed}
        newRow={reading.docType === 'holdingList' ? { side: 'held', date: today } : undefined}
      />
      <AssetOutcome outcome={plan.outcome} />
    </PreviewScreen>
  );
}
