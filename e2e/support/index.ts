export { expect } from '@playwright/test';
export * from './actions';
export * from './fixtures';
export * from './appearances';
