import { doublePrecision, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../outbound/tables';
import type { Announcement } from './actions/announcement';
import type { Point } from './history/ranges';
import type { Track } from './quotes/track';
import type { CardCeilings } from './sources/tcmb-cards';

/** All that is known from one quote source. A poll rewrites one row, however many prices it read. */
export const feeds = pgTable('feeds', {
  source: text().primaryKey(),
  revision: instant('revision').notNull(),
  tracks: json().$type<Track[]>().notNull(),
});

/** The stocks and funds that phones ask for, which one-at-a-time sources then read. */
export const wantedStocks = pgTable('wanted_stocks', {
  id: text().primaryKey(),
  askedAt: instant('asked_at').notNull(),
});

export const priceSeries = pgTable(
  'price_series',
  {
    instrumentId: text('instrument_id').notNull(),
    kind: text({ enum: ['intraday', 'daily', 'recorded', 'in-hours'] }).notNull(),
    points: json().$type<Point[]>().notNull(),
    /** A dealer's price over the market's, when it was first recorded. */
    premium: doublePrecision(),
    refreshAt: instant('refresh_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.instrumentId, table.kind] })]
);

export const corporateActions = pgTable('corporate_actions', {
  instrumentId: text('instrument_id').primaryKey(),
  items: json().$type<Announcement[]>().notNull(),
  refreshAt: instant('refresh_at').notNull(),
});

/** The central bank's monthly ceilings on card interest. */
export const cardCeilings = pgTable('card_ceilings', {
  from: text().primaryKey(),
  rates: json().$type<CardCeilings>().notNull(),
});

export const dayRates = pgTable('day_rates', {
  date: text().primaryKey(),
  rateDate: text('rate_date').notNull(),
  usdTry: doublePrecision('usd_try').notNull(),
  eurTry: doublePrecision('eur_try').notNull(),
});

export const priceIndex = pgTable('price_index', {
  month: text().primaryKey(),
  index: doublePrecision().notNull(),
});
