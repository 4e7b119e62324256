// Records and settings are read once at launch. Each transaction then updates this copy.
import type { Book } from '@kesedar/core/book';
import type { Entity } from '@kesedar/core/record';
import { queryOptions } from '@tanstack/react-query';
import { correctClock } from '../lib/clock';
import { queryClient } from '../lib/queryClient';
import { queryReader } from '../lib/queryReader';
import { readInTurn } from './connection';
import { readStored, type Device } from './readStored';
import type { Settings } from './settings';
import type { Reader } from './statements';

const QUERY_KEY = ['device'];

function withItsClock(device: Device) {
  correctClock(device.settings.clock);
  return device;
}

export const readDevice = async (reader: Reader) =>
  queryClient.getQueryData<Device>(QUERY_KEY) ?? withItsClock(await readStored(reader));

export const publishDevice = (device: Device) =>
  void queryClient.setQueryData(QUERY_KEY, withItsClock(device));

export const showSettings = (change: Partial<Settings>) =>
  void queryClient.setQueryData<Device>(
    QUERY_KEY,
    (device) => device && { ...device, settings: { ...device.settings, ...change } }
  );

// Comparing thousands of records on each write would cost more than the write.
queryClient.setQueryDefaults(QUERY_KEY, {
  staleTime: 'static',
  gcTime: Infinity,
  structuralSharing: false,
});

const deviceQuery = queryOptions({ queryKey: QUERY_KEY, queryFn: () => readInTurn(readDevice) });

/** The records and settings, for code outside components. */
export const loadDevice = () => queryClient.ensureQueryData(deviceQuery);

const useDeviceQuery = queryReader(deviceQuery.queryKey);

/** No screen is drawn until the launch has read the device. */
const useDevice = <Part>(select: (device: Device) => Part) =>
  useDeviceQuery(({ data }) => select(data as Device));

export const useBook = () => useDevice(({ book }) => book);

/** How many records are a later release's, and so missing from the totals wholly or in part. */
export const useUnreadCount = () => useDevice(({ unread }) => unread.length);

export const useRecords = <E extends Entity>(entity: E) => useDevice(({ book }) => book[entity]);

export function useRecord<E extends Entity>(entity: E, id: string | undefined) {
  const all: readonly Book[E][number][] = useRecords(entity);
  return id === undefined ? undefined : all.find((record) => record.id === id);
}

export const useSetting = <Name extends keyof Settings>(name: Name) =>
  useDevice(({ settings }) => settings[name]);
