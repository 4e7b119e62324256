/** Gives the product's answer to one case, shaped like the case's `expected`. */
export type CaseRunner<Case> = (given: Case, casesDir: string) => unknown;
