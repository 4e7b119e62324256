// Screenshots of a list that was scrolled between them, or one page photographed twice.
import { isEqual, range } from 'es-toolkit';
import { isFromPicture } from '../doubt';
import { groupWhile, onOnePage } from '../layout/lines';
import type { Entry } from './entry';

const figuresOf = ({ date, kurus }: Entry) => [date?.date, date?.month, kurus];

/** The rows that open a picture and also close the one before it. */
export function repeatedIn(entries: readonly Entry[]) {
  const pictures = groupWhile(
    entries.filter(({ row }) => isFromPicture(row)),
    (entry, previous) => onOnePage(entry.row, previous.row)
  );
  return pictures.flatMap((picture, index) => {
    const before = pictures[index - 1] ?? [];
    const shared = range(Math.min(before.length, picture.length), 0, -1).find((count) =>
      isEqual(picture.slice(0, count).map(figuresOf), before.slice(-count).map(figuresOf))
    );
    return picture.slice(0, shared ?? 0);
  });
}
