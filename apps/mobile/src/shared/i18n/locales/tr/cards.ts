import type { cards as english } from '../en/cards';

export const cards: typeof english = {};
