export { expectedSpending, type BillBook } from './expected';
export * from './forecast';
export { liraCashOf, planMoneyInHand } from './in-hand';
