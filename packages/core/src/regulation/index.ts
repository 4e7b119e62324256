export * from './tables';
export * from './working-day';
