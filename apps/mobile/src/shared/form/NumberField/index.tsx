import { editEntry, settledEntry, type NumberEntry } from '@kesedar/core/form';
import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useLanguage } from '../../i18n';
import { InputBox, type TextFieldProps } from '../TextField';
import { useField } from '../useField';
import { caretAfter, placeCaret } from './caret';

/** Keeps the marks pressed while typing, and tidies them on leaving. The form holds "1234.5". */
export function NumberField({
  name,
  onEdit,
  whole,
  ...props
}: TextFieldProps & { whole?: boolean }) {
  const language = useLanguage();
  const field = useField(name, onEdit);
  const input = useRef<TextInput | null>(null);
  const caret = useRef<number>(undefined);
  const [typing, setTyping] = useState<NumberEntry>();
  const entry = typing?.value === field.value ? typing : settledEntry(field.value, language);

  useLayoutEffect(() => {
    if (input.current && typing && typing.text !== typing.raw)
      placeCaret(input.current, typing.caret);
  }, [typing]);

  return (
    <InputBox
      inputMode={whole ? 'numeric' : 'decimal'}
      autoComplete="off"
      maxLength={32}
      {...props}
      error={field.error}
      value={entry.text}
      attach={(element) => {
        input.current = element;
        field.attach(element);
      }}
      onChange={(event) => (caret.current = caretAfter(event))}
      onChangeText={(raw) => {
        const edited = editEntry(entry, { raw, caret: caret.current }, language);
        setTyping(edited);
        field.change(edited.value);
      }}
      onLeave={() => {
        setTyping(undefined);
        field.leave();
      }}
    />
  );
}
