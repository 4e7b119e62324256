import type { Quote } from '@kesedar/core/api';
import { bankOf, instrumentOf, metalOf, trendOf, unitOf } from '@kesedar/core/market';
import type { Tint } from '~/shared/theme';
import type { ChartTone, IconName } from '~/shared/ui';

interface Appearance {
  tile: { tone: Tint; icon?: IconName; label?: string };
  line: ChartTone;
}

function iconOfMetal(id: string): IconName {
  if (bankOf(id)) return 'business-outline';
  if (instrumentOf(id).kind === 'metal') return 'layers-outline';
  return unitOf(id) === 'piece' ? 'disc-outline' : 'ellipse-outline';
}

export function appearanceOf(id: string): Appearance {
  const { kind, symbol } = instrumentOf(id);
  const label = symbol.slice(0, 3);
  if (kind === 'stock') return { tile: { tone: 'info', label }, line: 'blue' };
  if (kind === 'fund' || kind === 'currency')
    return { tile: { tone: 'gain', label }, line: 'green' };
  const icon = iconOfMetal(id);
  return metalOf(id) === 'gold'
    ? { tile: { tone: 'gold', icon }, line: 'amber' }
    : { tile: { tone: 'muted', icon }, line: 'blue' };
}

const DECIMALS = { money: 4, gram: 2, ounce: 2, piece: 0, share: 2, unit: 6 };

/** As many decimals as that market quotes. */
export const digitsOf = (id: string) => ({ decimals: DECIMALS[unitOf(id)] });

export const arrowOf = (quote: Quote) => ['↓', '', '↑'][trendOf(quote) + 1];

export const EVERY_RANGE = ['1D', '1W', '1M', '1Y', '5Y'] as const;
