import type { insights as english } from '../en/insights';

export const insights: typeof english = {};
