export const STATUS_TONES = {
  clear: 'gain',
  due: 'gold',
  carried: 'gold',
  overdue: 'loss',
  missed: 'loss',
} as const;
