import { DAY_MS } from '@kesedar/core/calendar';
import { contenders } from '@kesedar/core/offer';
import { and, eq, gte, inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { SELLERS } from './sellers';
import { sellerPages } from './tables';

const OFFERS_SHOWN_MS = 7 * DAY_MS;
const SELLER_IDS = SELLERS.map(({ id }) => id);

export async function loadOffers(db: Db, now: number) {
  const pages = await db
    .select({ offers: sellerPages.offers })
    .from(sellerPages)
    .where(
      and(gte(sellerPages.at, now - OFFERS_SHOWN_MS), inArray(sellerPages.sellerId, SELLER_IDS))
    );
  const offers = pages.flatMap((page) => page.offers);
  return contenders(offers, now);
}

export async function loadStandings(db: Db, sellerId: string) {
  const pages = await db.select().from(sellerPages).where(eq(sellerPages.sellerId, sellerId));
  return new Map(pages.map(({ path, standings }) => [path, standings]));
}

export const savePage = (db: Db, page: typeof sellerPages.$inferInsert) =>
  db
    .insert(sellerPages)
    .values(page)
    .onConflictDoUpdate({ target: [sellerPages.sellerId, sellerPages.path], set: page });
