export * from './ChoiceField';
export * from './DateField';
export * from './FieldFrame';
export * from './FormScreen';
export * from './TextField';
export * from './useDiscardGuard';
export * from './useField';
export * from './useSchemaForm';
