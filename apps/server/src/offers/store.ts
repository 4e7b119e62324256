import { DAY_MS } from '@kesedar/core/calendar';
import { contenders } from '@kesedar/core/offer';
import { gte } from 'drizzle-orm';
import type { Db } from '../db/database';
import { sellerPages } from './tables';

const OFFERS_SHOWN_MS = 7 * DAY_MS;

export async function loadOffers(db: Db, now: number) {
  const pages = await db
    .select()
    .from(sellerPages)
    .where(gte(sellerPages.at, now - OFFERS_SHOWN_MS));
  const offers = pages.flatMap((page) => page.offers);
  return contenders(offers, now);
}

export const savePage = (db: Db, page: typeof sellerPages.$inferSelect) =>
  db
    .insert(sellerPages)
    .values(page)
    .onConflictDoUpdate({ target: [sellerPages.sellerId, sellerPages.path], set: page });
