import type { markets as english } from '../en/markets';

export const markets: typeof english = {};
