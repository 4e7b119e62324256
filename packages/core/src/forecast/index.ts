export * from './forecast';
export { liraCashOf, planMoneyInHand } from './in-hand';
