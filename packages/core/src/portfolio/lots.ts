// Which purchases the units held came from. Profit goes by the average, but tax goes by these.
import type { Day } from '../calendar';
import type { Amount, Fixed } from '../money';

export interface Lot {
  date: Day;
  quantity: Fixed;
  liraCost: Amount;
}

/** Removes that many of the oldest units from `lots`, and gives them. */
export function takeOldest(lots: Lot[], quantity: Fixed): Lot[] {
  const taken: Lot[] = [];
  let wanted = quantity;
  for (let lot = lots[0]; lot && wanted > 0n; lot = lots[0]) {
    if (lot.quantity > wanted) {
      const liraCost = lot.liraCost && (lot.liraCost * wanted) / lot.quantity;
      const left = lot.liraCost && lot.liraCost - (liraCost ?? 0n);
      lots[0] = { date: lot.date, quantity: lot.quantity - wanted, liraCost: left };
      taken.push({ date: lot.date, quantity: wanted, liraCost });
      break;
    }
    lots.shift();
    taken.push(lot);
    wanted -= lot.quantity;
  }
  return taken;
}
