// A list may call all its gold "Altın", and say in another column which gold it is.
import type { Asset } from '@kesedar/core/document';
import { GOLD_CERTIFICATE } from '../../market/sources/borsa-istanbul';
import { allPieces, type Row } from '../layout/rows';
import { onlyMetalIn, saysOnlyMetal } from './metals';
import type { TradeKey } from './words';

/** Gold that is not priced as a fine gram is. "Yarım gram" is a weight, and Cumhuriyet also a street. */
const NOT_BY_THE_GRAM =
  /\b(?:(?:ceyrek|yarim)(?! ?gr)|(?:tam|ata|cumhuriyet|resat) (?:altini?|lira)|^(?:tam|ata|cumhuriyet|resat)$|ziynet|altin lira|bilezi[kg]i?|kolye|kupe|yuzuk|kunye|zincir|(?:14|18|22) ?ayar)\b/;

/** For a row read as gram gold: what it is instead, or that it may be something else. */
export function otherGoldIn({ lines }: Row<TradeKey>): { asset?: Asset; doubtful?: boolean } {
  const cells = allPieces(lines).filter(
    ({ role, folded }) => role !== 'bank' && /[a-z]/.test(folded)
  );
  // A note may speak of other gold, such as the coins that were exchanged for this.
  const naming = cells.filter(({ role }) => role !== 'note');
  if (naming.some(({ folded }) => /altin sertifikasi\b/.test(folded)))
    return { asset: { symbol: 'ALTIN.S1', instrumentId: GOLD_CERTIFICATE } };
  const telling = cells.filter(
    ({ role, folded }) => role !== 'quantity' && NOT_BY_THE_GRAM.test(folded)
  );
  const asset = telling
    .filter((cell) => naming.includes(cell))
    .map(({ folded }) => (saysOnlyMetal(folded) ? onlyMetalIn(folded) : undefined))
    .find((metal) => metal && metal.instrumentId !== 'gram-gold');
  return asset ? { asset } : { doubtful: telling.length > 0 };
}
