import { fieldMessage } from '@kesedar/core';
import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { describeRefusal } from './flow';

/** Sends a one-field form, never twice at once, and puts a refusal under the field. */
export function useAnswer<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  name: Path<Values>,
  send: (values: Values) => Promise<void>
) {
  const sending = useRef(false);
  return async () => {
    if (sending.current) return;
    sending.current = true;
    await form
      .handleSubmit(send)()
      .catch((error: unknown) => {
        const text = describeRefusal(error);
        form.setError(name, { message: fieldMessage('account:errors.worded', { text }) });
      });
    sending.current = false;
  };
}
