import type { SellerOffer } from '@kesedar/core/offer';
import { json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../outbound/tables';
import type { Standings } from './standstill';

/** What each page last offered. A page that cannot be read keeps its row, which then grows old. */
export const sellerPages = pgTable(
  'seller_pages',
  {
    sellerId: text('seller_id').notNull(),
    path: text().notNull(),
    at: instant('at').notNull(),
    offers: json().$type<SellerOffer[]>().notNull(),
    standings: json().$type<Standings>().notNull().default({}),
  },
  (table) => [primaryKey({ columns: [table.sellerId, table.path] })]
);
