import type { loans as english } from '../en/loans';

export const loans: typeof english = {};
