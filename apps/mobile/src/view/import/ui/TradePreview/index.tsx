import type { Book } from '@kesedar/core/book';
import type { TradeRow } from '@kesedar/core/document';
import { bankMatters, planTradeImport } from '@kesedar/core/import';
import { BANK_NAMES } from '@kesedar/core/market';
import { currencySchema } from '@kesedar/core/money';
import { uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBook } from '~/shared/db';
import { ChoiceField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { toneOfChange } from '~/shared/theme';
import { Notice, Span } from '~/shared/ui';
import { applyImport } from '../../model/applyImport';
import type { Draft } from '../../model/draft';
import { useLines } from '../../model/useLines';
import { useSymbolName } from '../../model/useSymbolName';
import { DocumentHead } from '../DocumentHead';
import { LineList } from '../LineList';
import { PreviewScreen } from '../PreviewScreen';

const bankForm = z.object({ bank: z.string() });
const BANKS = [...BANK_NAMES].map(([value, label]) => ({ value, label }));

const askForOpening = (opening: Partial<Pick<TradeRow, 'symbol' | 'date' | 'quantity'>>) =>
  router.navigate({ pathname: '/import/row', params: opening });

export function TradePreview({ draft }: { draft: Draft }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const today = useToday();
  const book = useBook();
  const nameOf = useSymbolName();
  const { reading, batchId, readAt } = draft;

  const atBank = bankMatters(book, reading.rows as TradeRow[]);
  const form = useSchemaForm(bankForm, {
    bank: BANKS.find(({ label }) => atBank && label === reading.bank)?.value ?? '',
  });
  const bank = useWatch({ control: form.control, name: 'bank' }) || undefined;
  const lines = useLines<TradeRow>(draft);
  const planOn = (records: Book) =>
    planTradeImport(records, { bank, lines: lines ?? [] }, batchId, readAt);
  const plan = planOn(book);

  async function confirm() {
    const [opening] = plan.missingOpenings;
    if (opening) askForOpening(opening);
    if (opening || !lines) return false;
    await applyImport(draft, planOn);
    return () => router.dismissTo('/');
  }

  function describe({ row, realisedTry }: (typeof plan.lines)[number]) {
    const currency = currencySchema.safeParse(row.currency).data;
    const price = format.number(row.unitPrice, { maxDecimals: 6 });
    const profit = realisedTry && (
      <Span tone={toneOfChange(realisedTry)}>
        {t('realised', { amount: format.money(realisedTry, 'TRY', { signed: true }) })}
      </Span>
    );
    return {
      title: `${nameOf(row.symbol)} · ${t(`sides.${row.side}`)}`,
      details: [
        format.nearDay(row.date, today),
        `${format.quantity(row.quantity)} × ${price}`,
        Boolean(row.fee && currency) && t('withFee', { fee: format.money(row.fee ?? 0, currency) }),
      ],
      value: currency ? format.money(row.amount, currency) : row.currency,
      note: currency ? profit : t('otherCurrency'),
    };
  }

  return (
    <PreviewScreen draft={draft} form={form} onConfirm={confirm}>
      <DocumentHead
        reading={reading}
        subject={uniq(plan.lines.map(({ row }) => nameOf(row.symbol))).join(', ')}
      />
      {atBank && (
        <ChoiceField
          control="sheet"
          name="bank"
          label={t('bank')}
          options={[{ value: '', label: t('noBank') }, ...BANKS]}
        />
      )}
      {plan.missingOpenings.map((opening) => (
        <Notice
          key={opening.symbol}
          icon="help-circle-outline"
          title={t('opening.needed', { name: nameOf(opening.symbol) })}
          message={t('opening.why', { quantity: format.quantity(opening.quantity ?? 0) })}
          action={{ label: t('opening.add'), onPress: () => askForOpening(opening) }}
        />
      ))}
      <LineList title={t('trades')} draft={draft} lines={lines && plan.lines} describe={describe} />
    </PreviewScreen>
  );
}
