/** The props of a field that the form may fill in by itself. */
export type FieldOf = (name: 'limit' | 'cutDay' | 'monthEnd' | 'dueOffsetDays') => {
  name: string;
  onEdit?: () => void;
};
