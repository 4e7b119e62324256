import { parentIdsOf } from '@kesedar/core/book';
import type { RecordChange, RecordData } from '@kesedar/core/record';
import { currencySchema } from '@kesedar/core/schema';
import { differingFields, lostFields, recordsById } from '@kesedar/core/sync';
import { isPlainObject } from 'es-toolkit';
import { sumText } from '~/entity/debt';
import { useBook } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { dotted } from '~/shared/ui';
import { useRecordName } from './useRecordName';

/** How the fields that many kinds share are shown. The rest are only said to differ. */
const SHOWN_AS = {
  quantity: 'quantity',
  unitPrice: 'money',
  total: 'money',
  fee: 'money',
  manualPrice: 'price',
  level: 'price',
  amount: 'money',
  value: 'money',
  stateShare: 'money',
  limit: 'money',
  debt: 'money',
  minPayment: 'money',
  principal: 'money',
  monthlyRate: 'percent',
  instalments: 'text',
  termMonths: 'text',
  cutDay: 'text',
  date: 'day',
  dueDate: 'day',
  name: 'text',
  description: 'text',
  note: 'text',
} as const;
type Shown = keyof typeof SHOWN_AS;

const isShown = (field: string): field is Shown => field in SHOWN_AS;

/** Names the record of a change of any kind, and sets what was lost beside what stands. */
export function useChangeWords(change: RecordChange) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const nameOf = useRecordName();
  const records = recordsById(useBook());
  const { entity, id, before, after } = change;
  const current = records.get(id);
  const record = current ?? after ?? before ?? {};
  const parent = records.get(parentIdsOf(entity, record)[0] ?? '');

  /** Whole numbers are hundredths. A debt between people has a unit in place of a currency. */
  function moneyOf(value: unknown, data: RecordData) {
    const unit = data.unit ?? parent?.unit;
    if (typeof unit === 'string') return sumText({ unit, amount: Number(value) }, format);
    const amount = typeof value === 'number' ? `${value}e-2` : String(value);
    const currency = currencySchema.safeParse(data.currency ?? 'TRY');
    return currency.data
      ? format.money(amount, currency.data, { maxDecimals: 6 })
      : format.quantity(amount);
  }

  function valueOf(field: Shown, data: RecordData) {
    const value = data[field];
    if (value === undefined || value === '') return t('overruled.empty');
    const text = String(isPlainObject(value) ? value.price : value);
    return {
      quantity: () => format.quantity(text),
      money: () => moneyOf(value, data),
      price: () => format.number(text, { maxDecimals: 6 }),
      percent: () => format.percent(text, { maxDecimals: 4 }),
      day: () => format.day(text),
      text: () => text,
    }[SHOWN_AS[field]]();
  }

  function factsOf(lost: RecordData) {
    const fields = current ? lostFields(change, current) : differingFields(before ?? {}, lost);
    const facts = fields.filter(isShown).map((name) => {
      const field = t(`overruled.fields.${name}`);
      const label = current
        ? t('overruled.instead', { field, value: valueOf(name, current) })
        : field;
      return { label, value: valueOf(name, lost) };
    });
    const rest = { label: t('overruled.otherDetails'), value: t('overruled.changed') };
    return facts.length < fields.length && before ? [...facts, rest] : facts;
  }

  return {
    title: dotted(nameOf(parent), nameOf(record)) || t(`kinds.${entity}`),
    subtitle: dotted(t(`kinds.${entity}`), 'date' in record && valueOf('date', record)),
    summary: t(`overruled.${!after ? 'deletion' : current ? 'edit' : 'editOfDeleted'}`),
    facts: after ? factsOf(after) : [],
  };
}
