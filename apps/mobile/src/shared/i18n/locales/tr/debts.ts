import type { debts as english } from '../en/debts';

export const debts: typeof english = {};
