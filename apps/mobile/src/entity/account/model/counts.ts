import type { Entity } from '@kesedar/core/record';

export type Counts = Partial<Record<Entity, number>>;
