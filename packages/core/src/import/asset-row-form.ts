import { z } from 'zod';
import type { Day } from '../calendar';
import { tradeAddsUp } from '../document';
import {
  dayField,
  decimalField,
  labelField,
  optionalField,
  underField,
  type Proposals,
} from '../form';
import { instrumentOf } from '../market';
import { Big, toDecimal } from '../money';
import { currencySchema } from '../schema';
import { instrumentIdOf, type AssetFigure, type AssetRow, type AssetSide } from './asset-rows';
import { figureField, figureText, oncePerRow } from './row-fields';

const quantity = figureField({ max: 1e12 });
const amount = figureField({ decimals: 2 });
const unitPrice = optionalField(figureField());
const fee = optionalField(figureField({ decimals: 2, allowZero: true }));

const FIGURES = {
  buy: { quantity, unitPrice, amount, fee },
  sell: { quantity, unitPrice, amount, fee },
  dividend: { amount },
  bonus: { quantity },
  split: { divisor: quantity, factor: quantity },
  held: { quantity, unitPrice },
  opening: { quantity, unitPrice },
  exported: {},
} satisfies Record<AssetSide, Partial<Record<AssetFigure, z.ZodType>>>;

export const figuresOfSide = (side: AssetSide) => Object.keys(FIGURES[side]) as AssetFigure[];

/** The kinds that a row of a list of transactions can be corrected to. */
export const LISTED_SIDES = ['buy', 'sell', 'dividend', 'bonus', 'split'] as const;

const rowFields = (today?: Day) => {
  const shared = z.object({
    instrumentId: z.string().min(1, 'required'),
    kept: z.enum(['physical', 'account']),
    bank: labelField,
    date: dayField({ notAfter: today }),
    currency: z.string().pipe(currencySchema),
  });
  return z.discriminatedUnion('side', [
    shared.extend({ side: z.enum(['buy', 'sell']), ...FIGURES.buy }),
    shared.extend({ side: z.enum(['dividend']), ...FIGURES.dividend }),
    shared.extend({ side: z.enum(['bonus']), ...FIGURES.bonus }),
    shared.extend({ side: z.enum(['split']), ...FIGURES.split }),
    shared.extend({ side: z.enum(['held', 'opening']), ...FIGURES.held }),
  ]);
};

type Figures = Partial<Record<AssetFigure, number>>;

const addsUp = ({ quantity, unitPrice, amount }: Figures) =>
  !quantity || !unitPrice || !amount || tradeAddsUp({ quantity, unitPrice, amount });

/** A trade's price may be left to follow from what was paid. */
const priceOf = ({ quantity, unitPrice, amount }: Figures) =>
  unitPrice ?? (quantity && amount && Number(toDecimal(new Big(amount).div(quantity))));

export const assetRowValues = (row: Partial<AssetRow>) => ({
  side: row.side ?? 'buy',
  instrumentId: row.instrumentId || row.symbol ? instrumentIdOf(row) : '',
  kept: row.physical ? 'physical' : 'account',
  bank: row.bank ?? '',
  date: row.date ?? '',
  quantity: figureText(row.quantity),
  unitPrice: figureText(row.unitPrice),
  amount: figureText(row.amount, 2),
  fee: figureText(row.fee, 2),
  divisor: figureText(row.divisor),
  factor: figureText(row.factor),
  currency: row.currency ?? 'TRY',
});

type AssetRowValues = ReturnType<typeof assetRowValues>;

/** Gives the whole row, with what the form does not show taken from the one that it corrects. */
export const assetRowForm = (today: Day, old: Partial<AssetRow>) =>
  z
    .transform((values: AssetRowValues): unknown => values)
    .pipe(rowFields(today).refine(addsUp, underField('amount', 'imports:errors.doesNotAddUp')))
    .transform(({ kept, bank, ...row }): AssetRow => ({
      ...row,
      line: old.line,
      name: old.name,
      through: row.side === 'buy' ? old.through : undefined,
      symbol:
        old.symbol && row.instrumentId === instrumentIdOf(old)
          ? old.symbol
          : instrumentOf(row.instrumentId).symbol,
      unitPrice: priceOf(row),
      physical: kept === 'physical' || (old.physical === false ? false : undefined),
      bank: bank || undefined,
    }));

const storable = rowFields();

export const faultOfAssetRow = oncePerRow((row: AssetRow) => {
  if (row.exported) return undefined;
  if (!row.instrumentId && !row.symbol) return 'unnamed';
  if (!storable.safeParse(assetRowValues(row)).success) return 'faulty';
  return addsUp(row) ? undefined : 'unbalanced';
});

/** A printed amount that quantity × price never gave stays, since it may be the right one. */
export const ASSET_ROW_PROPOSALS: Proposals<AssetRowValues> = {
  amount: {
    from: ['quantity', 'unitPrice'],
    value(values) {
      const [units, price] = [values.quantity, values.unitPrice].map(
        (text) => decimalField().safeParse(text).data
      );
      return units && price ? toDecimal(new Big(units).times(price), 2) : values.amount;
    },
  },
};
