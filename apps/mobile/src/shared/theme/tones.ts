import { signOf } from '@kesedar/core/money';

// Tailwind only builds classes that are spelt out whole.
export const TEXT_CLASS = {
  ink: 'text-ink',
  muted: 'text-muted',
  canvas: 'text-canvas',
  gain: 'text-gain',
  loss: 'text-loss',
  gold: 'text-gold',
  info: 'text-info',
  'on-action': 'text-on-action',
  'on-navy': 'text-on-navy',
  'on-navy-muted': 'text-on-navy-muted',
};
export type Tone = keyof typeof TEXT_CLASS;

/** The ground on which text of the same name keeps its contrast. */
export const TINT_CLASS = {
  muted: 'bg-surface',
  gain: 'bg-gain-tint',
  loss: 'bg-loss-tint',
  gold: 'bg-gold-tint',
  info: 'bg-info-tint',
};
export type Tint = keyof typeof TINT_CLASS;

export function toneOfChange(change: string | number | undefined): Tint {
  const sign = signOf(change ?? 0);
  return sign === 0 ? 'muted' : sign > 0 ? 'gain' : 'loss';
}
