import type { Book } from '@kesedar/core/book';
import type { Entity } from '@kesedar/core/record';
import { mapValues, sum } from 'es-toolkit';

export type Counts = Partial<Record<Entity, number>>;

export const countRecords = (book: Book): Counts => mapValues(book, (list) => list.length);

export const totalOf = (counts: Counts) => sum(Object.values(counts));
