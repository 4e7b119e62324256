export * from './day';
export * from './working-day';
