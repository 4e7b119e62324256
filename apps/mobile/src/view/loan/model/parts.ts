import type { ScheduleRow } from '@kesedar/core/loan';

export type InstalmentParts = Pick<ScheduleRow, 'principal' | 'interest' | 'kkdf' | 'bsmv'>;

/** The parts worth listing: an untaxed instalment, such as a housing loan's, has only two. */
export const partsOf = ({ kkdf, bsmv }: InstalmentParts): (keyof InstalmentParts)[] =>
  kkdf + bsmv > 0 ? ['principal', 'interest', 'kkdf', 'bsmv'] : ['principal', 'interest'];
