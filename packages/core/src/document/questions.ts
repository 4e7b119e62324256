// What the reader cannot settle alone. The app answers by sending the document again with `answers`.
import { z } from 'zod';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = [',', '.'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** Whether a cost is that of one unit or of all the units held. */
export const COST_BASES = ['unit', 'total'] as const;
export type CostBasis = (typeof COST_BASES)[number];

/** `example` is a date or number as the document prints it. */
export const questionSchema = z.discriminatedUnion('about', [
  z.object({ about: z.literal('dateOrder'), example: z.string(), assumed: z.enum(DATE_ORDERS) }),
  z.object({
    about: z.literal('decimalMark'),
    example: z.string(),
    assumed: z.enum(DECIMAL_MARKS),
  }),
  z.object({ about: z.literal('costBasis'), example: z.string(), assumed: z.enum(COST_BASES) }),
]);
export type Question = z.infer<typeof questionSchema>;

export const COLUMN_ROLES = [
  'date',
  'symbol',
  'side',
  'quantity',
  'unitPrice',
  'amount',
  'fee',
  'currency',
  'bank',
  'description',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const MAX_SHEET_COLUMNS = 60;
export const MAX_REMEMBERED_SHEETS = 20;

/** Each column's role from left to right, or null for one to pass over. */
const columnsSchema = z.array(z.enum(COLUMN_ROLES).nullable()).max(MAX_SHEET_COLUMNS);

/** `id` is a hash of the headings, so the next sheet of the same make has the same one. */
export const sheetColumnsSchema = z.object({ id: z.string().max(64), columns: columnsSchema });
export type SheetColumns = z.infer<typeof sheetColumnsSchema>;

/** A sheet as the user sees it when naming its columns. `columns` holds the reader's own view. */
export const sheetSchema = sheetColumnsSchema.extend({
  /** Empty texts where the sheet has no row of headings. */
  headings: z.array(z.string()),
  samples: z.array(z.array(z.string())),
});

/** The reply for a sheet that cannot be read until its columns are named. */
export const unplacedSheetSchema = sheetSchema.extend({ docType: z.literal('unplacedSheet') });
export type UnplacedSheet = z.infer<typeof unplacedSheetSchema>;

/** What a sheet with these columns is read as, or undefined while they are too few. */
export function docTypeOfColumns(columns: readonly (ColumnRole | null)[]) {
  const has = (role: ColumnRole) => columns.includes(role);
  if (has('symbol') && has('quantity')) {
    if (!has('date')) return 'holdingList';
    return has('unitPrice') || has('amount') ? 'fundTx' : undefined;
  }
  return has('date') && has('description') && has('amount') ? 'midPeriod' : undefined;
}

export const answersSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
  costBasis: z.enum(COST_BASES).optional(),
  /** The device remembers these and sends them all, since it cannot look inside a file. */
  sheets: z.array(sheetColumnsSchema).max(MAX_REMEMBERED_SHEETS).optional(),
});
export type Answers = z.infer<typeof answersSchema>;
