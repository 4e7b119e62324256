export { ruleOn } from './dated-rule';
export * from './served';
export * from './tables';
export * from './working-day';
