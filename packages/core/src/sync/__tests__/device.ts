import { stampWrites } from '../../book';
import { put, recordKey, remove } from '../../record';
import { runSyncRound } from '../round';

const fields = (amount) => ({ targetId: 'card', targetType: 'card', amount, date: '2027-01-05' });

export const payment = (id, amount = 100, updatedAt = '2027-01-05T10:00:00.000Z') => ({
  entity: 'Payment',
  id,
  updatedAt,
  deleted: false,
  data: fields(amount),
});

/** A phone's records and queue in memory, synced by the same round that the app runs. */
export function createDevice(now = () => Date.parse('2027-01-06T10:00:00Z')) {
  const records = new Map();
  /** A queued key and its refusal, if it has one. */
  const queue = new Map();
  let cursor = null;
  const held = (wanted) => wanted.flatMap((record) => records.get(recordKey(record)) ?? []);

  const store = {
    async waiting(limit) {
      const keys = [...queue.keys()].filter((key) => !queue.get(key)).slice(0, limit);
      return { cursor, versions: keys.map((key) => records.get(key)) };
    },
    async settle(touched, decide) {
      const settlement = decide(held(touched));
      if (settlement.queueEverything) for (const key of records.keys()) queue.set(key, null);
      for (const version of settlement.store) records.set(recordKey(version), version);
      for (const version of settlement.dequeue) queue.delete(recordKey(version));
      for (const { version, code } of settlement.refuse) queue.set(recordKey(version), code);
      cursor = settlement.cursor;
    },
  };

  function keep(version) {
    records.set(recordKey(version), version);
    queue.set(recordKey(version), null);
    return version;
  }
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
