import {
  assertNoneStranded,
  EMPTY_SHELF,
  shelve,
  stampWrites,
  type Book,
} from '@kesedar/core/book';
import { assertNoOversell } from '@kesedar/core/portfolio';
import {
  withoutPast,
  type QueuedVersion,
  type RecordChange,
  type RecordName,
  type RecordVersion,
  type Write,
} from '@kesedar/core/record';
import { currentTime } from '../lib/clock';
import { atOnce } from '../lib/queryReader';
import { inTurn, type DeviceDb } from './connection';
import { publishDevice, readDevice, showSettings } from './device';
import type { Device } from './readStored';
import { storeSettings, type Settings } from './settings';
import { outbox, overruled, records, remains, replies, visits } from './tables';
import { isAmong, queueVersions, readVersions, storeVersions } from './versions';
import { noteVisits } from './visits';

/** The only way records and settings change. Screens see the result once it is on disk. */
export class DeviceTransaction {
  constructor(
    readonly db: DeviceDb,
    readonly state: Device
  ) {}

  get book() {
    return this.state.book;
  }

  get settings() {
    return this.state.settings;
  }

  /** Writes made on this device: checked, stamped and queued for sync. */
  async write(writes: readonly Write[]): Promise<RecordChange[]> {
    const before = this.book;
    const changes = await this.writeAllowingOversell(writes);
    assertNoOversell(before, this.book);
    return changes;
  }

  /** As `write`, but an oversold holding is kept and flagged, so a merge loses no record. */
  async writeAllowingOversell(writes: readonly Write[]): Promise<RecordChange[]> {
    const held = await readVersions(this.db, writes);
    const { versions, changes } = stampWrites(writes, held, currentTime());
    assertNoneStranded(changes, this.state.unread);
    // What the app works out by itself may rest on a visitor's records.
    if (this.settings.sync?.visitor || writes.some((write) => !write.automatic))
      await noteVisits(this, versions);
    await this.queue(versions);
    return changes;
  }

  /** Versions that are stamped already, kept and queued for sync. */
  async queue(versions: readonly QueuedVersion[]) {
    if (versions.length === 0) return;
    await this.store(versions);
    // With no account there is no rival edit to compare with, so no deleted field need linger.
    const { sync } = this.settings;
    await queueVersions(this.db, sync && !sync.closed ? versions : versions.map(withoutPast));
  }

  /** Versions kept exactly as given, such as those from another device. */
  async store(versions: readonly RecordVersion[]) {
    if (versions.length === 0) return;
    Object.assign(this.state, shelve(this.state, versions));
    await storeVersions(this.db, versions, new Set(this.state.unread));
  }

  async changeSettings(change: Partial<Settings>) {
    this.state.settings = { ...this.settings, ...change };
    await storeSettings(this.db, this.settings);
  }

  /** Removes these records without leaving a deletion to sync. */
  async forget(names: readonly RecordName[]) {
    for (const table of [records, outbox]) await this.db.delete(table).where(isAmong(table, names));
    const gone = names.map((name) => ({ ...name, updatedAt: '', deleted: true, data: {} }));
    Object.assign(this.state, shelve(this.state, gone));
  }

  /** Removes every record without leaving a deletion to sync. */
  async erase() {
    for (const table of [records, outbox, remains, overruled, visits, replies])
      await this.db.delete(table);
    Object.assign(this.state, EMPTY_SHELF);
  }
}

export async function transact<Result>(work: (transaction: DeviceTransaction) => Promise<Result>) {
  const { result } = await inTurn(
    async (db, reader) => {
      const transaction = new DeviceTransaction(db, { ...(await readDevice(reader)) });
      return { transaction, result: await work(transaction) };
    },
    ({ transaction }) => publishDevice(transaction.state)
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

/** For a choice of what is shown. Nothing rests on it, so screens need not wait for the disk. */
export async function changeView(change: Pick<Settings, 'displayCurrency'>) {
  atOnce(() => showSettings(change));
  await changeSettings(change);
}
