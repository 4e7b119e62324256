import type { Book } from '@kesedar/core/book';
import { mapValues } from 'es-toolkit';
import { inTurn } from './connection';
import { publishDevice, readDevice } from './device';

/** Figures are cached by the identity of their lists, so new lists have every one worked out anew. */
export const refigure = () =>
  inTurn(async (_db, reader) => {
    const device = await readDevice(reader);
    publishDevice({ ...device, book: mapValues(device.book, (list) => [...list]) as Book });
  });
