// Ford Otosan's and NVIDIA's happened. The others are constructed.
import type { CorporateAction } from '@kesedar/core/api';
import { istanbulDay } from '@kesedar/core/calendar';

const ACTIONS: Record<string, CorporateAction[]> = {
  'stock:FROTO': [
    { kind: 'dividend', date: '2025-04-03', gross: 17.1, net: 14.535 },
    { kind: 'split', date: '2025-05-07', isExDate: true, factor: 10, divisor: 1 },
    { kind: 'dividend', date: '2026-11-26', gross: 3.07, net: 2.6095 },
  ],
  'stock:CCOLA': [{ kind: 'split', date: '2026-12-15', isExDate: true, factor: 3, divisor: 1 }],
  'stock:HALKB': [{ kind: 'rights', date: '2026-03-10', isExDate: true, ratio: 0.5 }],
  'us:AAPL': [
    { kind: 'dividend', date: '2026-08-10', gross: 0.27 },
    { kind: 'dividend', date: '2026-11-09', gross: 0.27 },
  ],
  'us:NVDA': [{ kind: 'split', date: '2024-06-10', isExDate: true, factor: 10, divisor: 1 }],
};

export const actionsOf = (id: string) => ACTIONS[id] ?? [];

function dilutionBy(action: CorporateAction) {
  if (action.kind === 'split') return action.factor / action.divisor;
  return action.kind === 'rights' ? 1 + action.ratio : 1;
}

/** How many shares one has become since the instant, through the given kinds of increase. */
export const dilutionSince = (id: string, at: number, kinds = ['split', 'rights']) =>
  actionsOf(id)
    .filter(({ kind, date }) => kinds.includes(kind) && date > istanbulDay(at))
    .reduce((shares, action) => shares * dilutionBy(action), 1);
