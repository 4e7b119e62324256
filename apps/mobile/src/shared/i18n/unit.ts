/** A unit or currency code as people say it: in Turkish the lira is TL. */
export const unitName = (unit: string, language?: string) =>
  language === 'tr' && unit === 'TRY' ? 'TL' : unit;
