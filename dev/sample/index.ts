import type { Day } from '@kesedar/core/calendar';
import { sampleAlerts } from './alerts';
import { sampleBelongings } from './belongings';
import { sampleDebts } from './debts';
import { withPlanning } from './planning';
import { samplePortfolio } from './portfolio';

export const SAMPLE_ADDRESS = 'demo@kesedar.test';

/** A made-up household's three years of records. */
export const sampleRecords = (today: Day, moving: boolean) =>
  withPlanning(today, [
    ...samplePortfolio(today, moving),
    ...sampleDebts(today),
    ...sampleBelongings(today),
    ...sampleAlerts(today, moving),
  ]);
