export { recallRules } from './api/rules';
export { RulesRunner } from './ui/RulesRunner';
