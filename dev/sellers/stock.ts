// Constructed stock. The sellers are real; these titles and margins are not theirs.
import { HOUR_MS } from '@kesedar/core/calendar';
import { GOLD_PRODUCTS, pricePerGram, type ProductKey } from '@kesedar/core/offer';
import { sumBy } from 'es-toolkit';
import { seededRandom } from '../seeded-random';

export interface Item {
  title: string;
  path: string;
  card: number;
  transfer: number;
  soldOut?: boolean;
}

export interface Moment {
  at: number;
  gramPrice: number;
}

const toKurusPlaces = (lira: number) => Number(lira.toFixed(2));

/** One product as one host sells it. Margins differ by host and drift over the days. */
export function stockItem(host: string, productKey: ProductKey, { at, gramPrice }: Moment): Item {
  const random = seededRandom(sumBy([...(host + productKey)], (char) => char.charCodeAt(0) ** 2));
  const { grams, coin } = GOLD_PRODUCTS[productKey];
  const isFiner = random() < 0.3;
  const coinName = coin && { quarter: 'Çeyrek', half: 'Yarım', full: 'Tam' }[coin];
  const title = coinName
    ? `${isFiner ? 'Yeni' : 'Eski'} Tarihli Ziynet ${coinName} Altın`
    : `${grams.replace('.', ',')} gr 24 Ayar ${isFiner ? '999.9' : '995'} Sertifikalı Külçe Altın`;
  const drift = 0.002 * Math.sin(at / (20 * HOUR_MS) + random() * 7);
  const margin = 0.002 + 0.016 / Number(grams) + random() * 0.02 + (isFiner ? 0.008 : 0) + drift;
  const transfer = (gramPrice / Number(pricePerGram(productKey, 1))) * (1 + margin);
  return {
    title,
    path: `/urun/${productKey}-p-1`,
    transfer: toKurusPlaces(transfer),
    card: toKurusPlaces(transfer * (1.015 + random() * 0.02)),
  };
}

/** The item among the cheaper look-alikes that a search turns up, none of which may be ranked. */
export function withDecoys(item: Item): Item[] {
  const decoy = (title: string, share: number, soldOut = false) => {
    const card = toKurusPlaces(item.card * share);
    return { title, path: '/urun/decoy-p-0', card, transfer: card, soldOut };
  };
  return [
    decoy(`${item.title} Kolye`, 0.99),
    decoy(item.title, 0.98, true),
    decoy(item.title, 0.85),
    item,
  ];
}
