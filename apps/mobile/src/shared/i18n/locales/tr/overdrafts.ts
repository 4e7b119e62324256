import type { overdrafts as english } from '../en/overdrafts';

export const overdrafts: typeof english = {};
