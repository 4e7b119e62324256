import { stampWrites } from '../../book';
import { lineageFrom, put, recordKey, remove } from '../../record';
import { runSyncRound } from '../round';

const fields = (amount) => ({ targetId: 'card', targetType: 'card', amount, date: '2027-01-05' });

export const payment = (id, amount = 100, updatedAt = '2027-01-05T10:00:00.000Z') => ({
  entity: 'Payment',
  id,
  updatedAt,
  deleted: false,
  data: fields(amount),
});

/** Records and a queue in memory, synced by the app's own round. It never corrects its clock. */
export function createDevice(now = () => Date.parse('2027-01-06T10:00:00Z')) {
  const records = new Map();
  /** A queued key and its refusal, if it has one. */
  const queue = new Map();
  const unsent = new Map();
  let cursor = null;
  const heldAs = (key) => ({ ...records.get(key), unsent: queue.has(key) && unsent.get(key) });
  const held = (wanted) =>
    wanted
      .map(recordKey)
      .filter((key) => records.has(key))
      .map(heldAs);

  function keep({ unsent: state = { lineage: lineageFrom() }, ...version }) {
    records.set(recordKey(version), version);
    queue.set(recordKey(version), null);
    unsent.set(recordKey(version), state);
    return version;
  }

  const store = {
    now,
    correctClock: async () => {},
    async waiting(limit) {
      const keys = [...queue.keys()].filter((key) => !queue.get(key)).slice(0, limit);
      return { cursor, versions: keys.map(heldAs) };
    },
    async settle(touched, decide) {
      const settlement = decide(held(touched));
      for (const [key, version] of settlement.queueEverything ? records : [])
        if (!queue.has(key))
          keep({ ...version, unsent: { lineage: lineageFrom(version.updatedAt) } });
      for (const version of settlement.store) records.set(recordKey(version), version);
      for (const version of settlement.dequeue) queue.delete(recordKey(version));
      settlement.requeue.forEach(keep);
      for (const { version, code } of settlement.refuse) queue.set(recordKey(version), code);
      cursor = settlement.cursor;
    },
  };

  const write = (change) => stampWrites([change], held([change]), now()).versions.map(keep)[0];

  return {
    records,
    queue,
    keep,
    pay: (id, amount) => write(put('Payment', { id, ...fields(amount) })),
    remove: (id) => write(remove('Payment', id)),
    sync: (send) => runSyncRound(store, send),
    amounts: () =>
      Object.fromEntries(
        [...records.values()].flatMap(({ id, deleted, data }) =>
          deleted ? [] : [[id, data.amount]]
        )
      ),
  };
}
