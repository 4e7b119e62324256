// The records that release 1.0 reads rightly. It drops or misreads any other while its cursor
// moves on. These shapes describe apps that are already installed, so they never change.
import type { RecordVersion } from '@kesedar/core/record';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

const id = z.string().min(1).max(128);
const label = z.string().max(120);
const day = z.iso.date();
const instant = z.iso.datetime();
const decimal = z.string().regex(/^\d{1,15}$|^\d{1,15}\.\d{1,9}$/);
const positiveDecimal = decimal.regex(/[1-9]/);
const between = (min: number, max: number) => z.int().min(min).max(max);
const kurus = between(-99_999_999_999, 99_999_999_999);
const last4 = z.string().regex(/^\d{4}$/);
const oneOf = (words: string) => z.enum(words.split(/\s+/));
const marks = { importBatchId: id, fingerprint: z.string().max(128) };

const shape = (required: z.ZodRawShape, optional: z.ZodRawShape = {}) =>
  z.strictObject({ ...required, ...z.object(optional).partial().shape });

const instrumentId = oneOf(`try usd eur gbp chf jpy cad aud sar aed qar kwd sek nok dkk cny rub azn
  gram-gold gram-silver ounce-gold ounce-silver quarter-gold half-gold full-gold quarter-gold-old
  half-gold-old full-gold-old ata-gold resat-gold gremse-gold bracelet-22k gold-18k gold-14k`).or(
  z.string().regex(/^(stock|fund|bank):/)
);

const SHAPES: Record<string, z.ZodObject> = {
  Holding: shape(
    {
      type: oneOf('gold-physical gold-digital silver-physical silver-digital stock fund cash'),
      instrumentId,
      createdAt: instant,
    },
    { bank: label, manualPrice: shape({ price: positiveDecimal, at: instant }) }
  ),
  Transaction: shape(
    {
      holdingId: id,
      side: oneOf('buy sell split dividend'),
      date: day,
      entryOrder: z.int(),
      currency: oneOf('TRY USD EUR'),
    },
    {
      quantity: decimal,
      unitPrice: decimal,
      total: decimal,
      fee: decimal,
      factor: positiveDecimal,
      divisor: positiveDecimal,
      usdTry: positiveDecimal,
      eurTry: positiveDecimal,
      ...marks,
    }
  ),
  Card: shape(
    {
      name: label.min(1),
      bank: label,
      last4,
      otherLast4: z.array(last4).max(20),
      limit: kurus.positive(),
      cutDay: between(1, 28),
      dueOffsetDays: between(1, 30),
      addedOn: day,
    },
    { bankCurrentDebt: kurus, bankDebtAt: day, bankDebtKind: oneOf('currentDebt periodSpending') }
  ),
  CardSpend: shape(
    { cardId: id, amount: kurus, date: day, description: label, instalments: between(1, 48) },
    {
      settledParts: between(0, 48),
      kind: oneOf('fee interest'),
      firstCut: day,
      lastCut: day,
      wholeCut: day,
      ...marks,
    }
  ),
  CardStatement: shape(
    { cardId: id, cutDate: day, debt: kurus, dueDate: day },
    { minPayment: kurus.nonnegative(), nextCutDate: day, nextDueDate: day, ...marks }
  ),
  Payment: shape(
    { targetId: id, targetType: oneOf('card overdraft loan'), amount: kurus.positive(), date: day },
    marks
  ),
  Loan: shape(
    {
      kind: oneOf('personal vehicle housing'),
      principal: kurus.positive(),
      monthlyRate: decimal,
      termMonths: between(1, 120),
      startDate: day,
      reminderDay: between(1, 31),
      kkdf: decimal,
      bsmv: decimal,
    },
    { name: label }
  ),
  Instalment: shape(
    { parentId: id, parentType: oneOf('loan'), no: z.int().min(1), paid: z.boolean() },
    { amount: kurus.positive(), dueDate: day }
  ),
  Overdraft: shape({
    bank: label.min(1),
    limit: kurus.positive(),
    monthlyRate: decimal,
    statementDay: between(1, 31),
  }),
  OverdraftDraw: shape({ overdraftId: id, amount: kurus.positive(), date: day }),
  ImportBatch: shape({
    docType: oneOf('cardStatement midPeriod fundTx metalReceipt'),
    createdAt: instant,
    status: oneOf('applied undone'),
    subject: label,
    targets: z.array(id),
    changes: z.array(z.object({ entity: z.string().refine((entity) => entity in SHAPES) })),
  }),
  PortfolioSnapshot: shape({ date: day, valueTry: decimal, costTry: decimal }),
};

// What came later and changes no figure of 1.0's. It keeps such fields through its own edits, and
// fetches such kinds when it is updated.
const HARMLESS_FIELDS = ['note', 'typedRates', 'equityHeavy', 'dismissedActions'];
const HARMLESS_KINDS = ['PriceAlert'];

const harmless = Object.fromEntries(HARMLESS_FIELDS.map((name) => [name, z.unknown().optional()]));
const READABLE = mapValues(SHAPES, (known) => z.compile(known.extend(harmless)));

export const firstReleaseReads = ({ entity, deleted, data }: RecordVersion) =>
  deleted || HARMLESS_KINDS.includes(entity) || READABLE[entity]?.safeParse(data).success === true;
