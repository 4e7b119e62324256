export {
  dayField,
  decimalField,
  kurusField,
  kurusText,
  labelField,
  onceFieldsPass,
  optionalField,
  precisionFault,
  requiredLabelField,
  underField,
  wholeNumberField,
} from './fields';
export { fieldMessage, readFieldMessage } from './message';
export { groupDigits, readNumber } from './numbers';
export { applyProposals, type FormValues, type Proposals, type ProposalState } from './proposals';
export { editEntry, settledEntry, type NumberEntry } from './typing';
