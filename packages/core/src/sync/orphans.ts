// One device may delete or move a parent without having seen all of its children.
import { uniq } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import {
  childrenOf,
  forwardingIn,
  isEntity,
  parentFieldsOf,
  parentIdsOf,
  type Book,
} from '../book';
import type { TransactionKind } from '../portfolio';
import {
  areOneAct,
  automatic,
  ENTITIES,
  remove,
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

/** Entered after the deletion, these would have begun a holding of their own. */
const BEGINNINGS = new Set<unknown>(['buy', 'owned', 'gift'] satisfies TransactionKind[]);

/** Gives the parents that a child was moved through, from the one it names. */
function trailsIn(deletions: readonly RecordVersion[]) {
  const next = new Map<string, string>();
  for (const deletion of deletions) {
    for (const [to, children] of Object.entries(forwardingIn(deletion))) {
      next.set(deletion.id, to);
      for (const child of children) next.set(`${deletion.id}/${child}`, to);
    }
  }
  /** With no child named, the trail is that of the parent's history. */
  return (parentId: string, childId?: string) => {
    const trail = new Set([parentId]);
    for (const id of trail) trail.add(next.get(childId ? `${id}/${childId}` : id) ?? id);
    return [...trail];
  };
}

/** The children that went in the same deletion as one of these parents. */
function deletedWith(parentIds: Set<string>, gone: Write[], deletions: readonly RecordVersion[]) {
  const stamps = new Map(deletions.map(({ id, updatedAt }) => [id, updatedAt]));
  return gone.filter(({ entity, id, data }) =>
    parentIdsOf(entity, data).some(
      (parentId) => parentIds.has(parentId) && areOneAct(stamps.get(id), stamps.get(parentId))
    )
  );
}

/**
 * A child follows its parent to where it was moved. Otherwise the parent comes back, which
 * overrules its deletion. A child such as a sale or a payment would be wrong without the parent's
 * history, so it goes where that went, or brings it back.
 */
export function planAdoptions(
  book: Book,
  deletions: readonly RecordVersion[],
  remains: readonly Remains[]
) {
  const live = liveIds(book);
  const trailOf = trailsIn(deletions);
  const remembered = new Map<string, Write>();
  for (const { entity, id, data } of remains)
    if (isEntity(entity) && !live.has(id)) remembered.set(id, { entity, id, data });
  const builtOn = new Set(
    orphansOf(book).flatMap(({ entity, data }) =>
      BEGINNINGS.has(data.side) ? [] : parentIdsOf(entity, data)
    )
  );
  const refiled: Write[] = [];
  const homes = new Set<string>();
  const histories = new Set<string>();

  for (const child of orphansOf(book)) {
    let data: RecordData = child.data;
    for (const field of parentFieldsOf(child.entity)) {
      const named = data[field];
      if (typeof named !== 'string') continue;
      const trail = builtOn.has(named) ? trailOf(named) : trailOf(named, child.id);
      const home = trail.reverse().find((id) => live.has(id) || remembered.has(id)) ?? named;
      homes.add(home);
      if (builtOn.has(named)) histories.add(home);
      if (home !== named) data = { ...data, [field]: home };
    }
    if (data === child.data) continue;
    // A transfer between two holdings that have been merged moves nothing.
    const parents = parentIdsOf(child.entity, data);
    const isVoid = uniq(parents).length < parents.length;
    refiled.push(isVoid ? remove(child.entity, child.id) : { ...child, data });
  }

  const gone = [...remembered.values()];
  const revived = gone.filter(({ id }) => homes.has(id));
  const moved = new Set(deletions.filter(({ data }) => data.movedTo).map(({ id }) => id));
  const overruled = revived
    .filter(({ id }) => !moved.has(id))
    .map(({ entity, id, data }): RecordChange => ({ entity, id, before: data, after: null }));
  const writes = [...revived, ...deletedWith(histories, gone, deletions), ...refiled];
  return { writes: writes.map(automatic), overruled };
}
