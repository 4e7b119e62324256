// One device may delete or move a parent without having seen all of its children.
import { uniq } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import { childrenOf, forwardingIn, isEntity, parentFieldsOf, type Book } from '../book';
import {
  automatic,
  ENTITIES,
  type RecordChange,
  type RecordData,
  type RecordVersion,
  type Write,
} from '../record';

/** A deleted record's last fields. */
export type Remains = Pick<RecordVersion, 'entity' | 'id' | 'data'>;

const liveIds = memoizeOne(
  (book: Book) => new Set(ENTITIES.flatMap((entity) => book[entity].map(({ id }) => id)))
);

export const orphansOf = memoizeOne((book: Book) => {
  const live = liveIds(book);
  return childrenOf(book, (id) => !live.has(id));
});

/** Gives the parents that a child was moved through, from the one it names. */
function trailsIn(deletions: readonly RecordVersion[]) {
  const next = new Map<string, string>();
  for (const deletion of deletions) {
    for (const [to, children] of Object.entries(forwardingIn(deletion))) {
      for (const child of children) next.set(`${deletion.id}/${child}`, to);
    }
  }
  return (parentId: string, childId: string) => {
    const trail = new Set([parentId]);
    for (const id of trail) trail.add(next.get(`${id}/${childId}`) ?? id);
    return [...trail];
  };
}

/**
 * A child follows its parent to where it was moved. Otherwise the parent comes back, which
 * overrules its deletion.
 */
export function planAdoptions(
  book: Book,
  deletions: readonly RecordVersion[],
  remains: readonly Remains[]
) {
  const live = liveIds(book);
  const trailOf = trailsIn(deletions);
  const remembered = new Map(remains.map((record) => [record.id, record]));
  const refiled: Write[] = [];
  const needed: Remains[] = [];

  for (const child of orphansOf(book)) {
    let data: RecordData = child.data;
    for (const field of parentFieldsOf(child.entity)) {
      const named = data[field];
      if (typeof named !== 'string') continue;
      const trail = trailOf(named, child.id).reverse();
      const home = trail.find((id) => live.has(id) || remembered.has(id)) ?? named;
      const parent = !live.has(home) && remembered.get(home);
      if (parent) needed.push(parent);
      if (home !== named) data = { ...data, [field]: home };
    }
    if (data !== child.data) refiled.push({ ...child, data });
  }

  const revived = uniq(needed).flatMap(({ entity, id, data }) =>
    isEntity(entity) ? { entity, id, data } : []
  );
  const moved = new Set(deletions.filter(({ data }) => data.movedTo).map(({ id }) => id));
  const overruled = revived
    .filter(({ id }) => !moved.has(id))
    .map(({ entity, id, data }): RecordChange => ({ entity, id, before: data, after: null }));
  return { writes: [...revived, ...refiled].map(automatic), overruled };
}
