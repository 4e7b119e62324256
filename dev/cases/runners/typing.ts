import { decimalField, editEntry, kurusField, settledEntry } from '@kesedar/core/form';
import { toLira } from '@kesedar/core/money';
import type { Language } from '@kesedar/core/text';
import type { CaseRunner } from '../runner';

const FIELDS = { money: kurusField().transform(toLira), quantity: decimalField() };

interface TypingCase {
  language: Language;
  field: keyof typeof FIELDS;
  keys: string;
}

export const run: CaseRunner<TypingCase> = ({ language, field, keys }) => {
  const { value } = [...keys].reduce(
    (entry, key) => editEntry(entry, { raw: entry.text + key }, language),
    settledEntry('', language)
  );
  return { number: FIELDS[field].safeParse(value).data ?? null };
};
