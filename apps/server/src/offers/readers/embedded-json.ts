import { leadingJson, textsAt, valuesAt } from './json';
import type { Listing, Reader } from './listing';

/** The JSON that follows a marker, and a path into it. A further step opens JSON held in a string. */
type Step = [marker: RegExp, path?: string];

/** Reads the data that a page hands to its own scripts, where an item has a `name` and a `url`. */
export function embeddedJson(
  steps: Step[],
  detailsOf: (item: unknown) => Partial<Listing>
): Reader {
  const open = (texts: unknown[], [marker, path = '']: Step) =>
    texts
      .flatMap((text) => (typeof text === 'string' ? text.split(marker).slice(1) : []))
      .flatMap((script) => valuesAt(leadingJson(script.trimStart()), path));
  return (page) =>
    steps.reduce<unknown[]>(open, [page]).map((item) => ({
      title: textsAt(item, 'name').join(' '),
      link: textsAt(item, 'url')[0],
      ...detailsOf(item),
    }));
}
