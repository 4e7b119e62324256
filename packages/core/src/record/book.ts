import type { z } from 'zod';
import { cardSchema, cardSpendSchema, cardStatementSchema } from '../card/records';
import { importBatchSchema } from '../import/records';
import { instalmentSchema, loanSchema } from '../loan/records';
import { overdraftDrawSchema, overdraftSchema } from '../overdraft/records';
import { holdingSchema, transactionSchema } from '../portfolio/records';
import { portfolioSnapshotSchema } from '../timeline/records';
import type { Stored } from './fields';
import { paymentSchema } from './payment';
import { ENTITIES, type Entity, type RecordVersion } from './version';

export const RECORD_SCHEMAS = {
  Holding: holdingSchema,
  Transaction: transactionSchema,
  Card: cardSchema,
  CardSpend: cardSpendSchema,
  CardStatement: cardStatementSchema,
  Payment: paymentSchema,
  Loan: loanSchema,
  Instalment: instalmentSchema,
  Overdraft: overdraftSchema,
  OverdraftDraw: overdraftDrawSchema,
  ImportBatch: importBatchSchema,
  PortfolioSnapshot: portfolioSnapshotSchema,
} satisfies Record<Entity, z.ZodObject>;

export type FieldsOf<E extends Entity> = z.infer<(typeof RECORD_SCHEMAS)[E]>;
export type RecordOf<E extends Entity> = Stored<(typeof RECORD_SCHEMAS)[E]>;

/** Every record a user has that is not deleted, in no particular order. */
export type Book = { readonly [E in Entity]: readonly RecordOf<E>[] };

export const EMPTY_BOOK = Object.fromEntries(
  ENTITIES.map((entity): [Entity, readonly unknown[]] => [entity, []])
) as Book;

/** Untouched records and lists keep their identity, so what was derived from them stays cached. */
export function applyVersions(book: Book, versions: readonly RecordVersion[]): Book {
  const next: Record<Entity, readonly { id: string }[]> = { ...book };
  for (const entity of new Set(versions.map((version) => version.entity))) {
    const latest = new Map<string, RecordVersion>();
    for (const version of versions) if (version.entity === entity) latest.set(version.id, version);
    const written = [...latest.values()]
      .filter((version) => !version.deleted)
      .map(({ data, id, updatedAt }) => ({ ...data, id, updatedAt }));
    next[entity] = next[entity].filter((record) => !latest.has(record.id)).concat(written);
  }
  return next as Book;
}
