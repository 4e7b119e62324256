import { daysBetween, type Day } from '../calendar';

export interface DatedAmount {
  date: Day;
  amount: number;
}

/** The search runs on ln(1 + rate), outwards from zero: it reaches e^±40 in 160 steps. */
const SEARCH_STEPS = 160;
const reachAt = (step: number) => (step * step) / 640;
const HALVINGS = 48;

/**
 * The yearly rate, counting actual days over 365, at which the flows are worth nothing together.
 * Of several such rates it gives the one nearest zero, and `null` when there is none.
 */
export function xirr(flows: readonly DatedAmount[]): number | null {
  const [first] = flows;
  if (!first || !flows.some((f) => f.amount > 0) || !flows.some((f) => f.amount < 0)) return null;
  const timed = flows.map((f) => ({
    amount: f.amount,
    years: daysBetween(first.date, f.date) / 365,
  }));
  const signAt = (growth: number) =>
    Math.sign(timed.reduce((sum, f) => sum + f.amount * Math.exp(-growth * f.years), 0));

  const signAtZero = signAt(0);
  if (signAtZero === 0) return 0;
  for (let step = 1; step <= SEARCH_STEPS; step += 1) {
    const direction = [1, -1].find((way) => signAt(way * reachAt(step)) === -signAtZero);
    if (!direction) continue;
    let [near, far] = [direction * reachAt(step - 1), direction * reachAt(step)];
    for (let halving = 0; halving < HALVINGS; halving += 1) {
      const middle = (near + far) / 2;
      if (signAt(middle) === signAtZero) near = middle;
      else far = middle;
    }
    return Math.expm1(far);
  }
  return null;
}
