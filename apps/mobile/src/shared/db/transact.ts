import { applyVersions, EMPTY_BOOK, stampWrites, type Book } from '@kesedar/core/book';
import { assertNoOversell } from '@kesedar/core/portfolio';
import type { RecordChange, RecordVersion, Write } from '@kesedar/core/record';
import { inTurn, type DeviceDb } from './connection';
import { publishDevice, readDevice } from './device';
import { storeSettings, type Settings } from './settings';
import { outbox, records, replies } from './tables';
import { queueVersions, readVersions, storeVersions } from './versions';

/** The only way records and settings change. Screens see the result once it is on disk. */
export class DeviceTransaction {
  constructor(
    readonly db: DeviceDb,
    public book: Book,
    public settings: Settings
  ) {}

  /** The user's own edits: checked, stamped and queued for sync. */
  async write(writes: readonly Write[]): Promise<RecordChange[]> {
    const before = this.book;
    const changes = await this.writeAllowingOversell(writes);
    assertNoOversell(before, this.book);
    return changes;
  }

  /** As `write`, but an oversold holding is kept and flagged, so a backup always opens whole. */
  async writeAllowingOversell(writes: readonly Write[]): Promise<RecordChange[]> {
    const { versions, changes } = stampWrites(
      writes,
      await readVersions(this.db, writes),
      Date.now()
    );
    await this.store(versions);
    await queueVersions(this.db, versions);
    return changes;
  }

  /** Versions kept exactly as given, such as those from another device. */
  async store(versions: readonly RecordVersion[]) {
    if (versions.length === 0) return;
    await storeVersions(this.db, versions);
    this.book = applyVersions(this.book, versions);
  }

  async changeSettings(change: Partial<Settings>) {
    this.settings = { ...this.settings, ...change };
    await storeSettings(this.db, this.settings);
  }

  /** Removes every record without leaving a deletion to sync. */
  async erase() {
    for (const table of [records, outbox, replies]) await this.db.delete(table);
    this.book = EMPTY_BOOK;
  }
}

export async function transact<Result>(work: (transaction: DeviceTransaction) => Promise<Result>) {
  const { result } = await inTurn(
    async (db) => {
      const { book, settings } = await readDevice(db);
      const transaction = new DeviceTransaction(db, book, settings);
      return { transaction, result: await work(transaction) };
    },
    ({ transaction: { book, settings } }) => publishDevice({ book, settings })
  );
  return result;
}

export type WritePlan = readonly Write[] | ((book: Book) => readonly Write[]);

/** Saves all of the writes or none. A function is given the records as they are at that moment. */
export const commit = (plan: WritePlan) =>
  transact((transaction) =>
    transaction.write(typeof plan === 'function' ? plan(transaction.book) : plan)
  );

export const changeSettings = (change: Partial<Settings>) =>
  transact((transaction) => transaction.changeSettings(change));
