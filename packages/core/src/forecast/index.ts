export type { Flow } from './flows';
export * from './forecast';
export { liraCashOf, planMoneyInHand } from './in-hand';
