import type { portfolio as english } from '../en/portfolio';

export const portfolio: typeof english = {};
