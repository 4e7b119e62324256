import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** For a calculator, which has no Save to wait for: a field is checked as it is typed in. */
export function useLiveErrors<Input extends FieldValues, Output>({
  watch,
  trigger,
  clearErrors,
}: UseFormReturn<Input, unknown, Output>) {
  useEffect(
    () =>
      watch((values, { name }) => {
        if (!name) return;
        if (values[name]) void trigger(name);
        else clearErrors(name);
      }).unsubscribe,
    [watch, trigger, clearErrors]
  );
}
