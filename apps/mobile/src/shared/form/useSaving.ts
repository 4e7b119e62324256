import { noop } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { goBack } from '../lib';
import { feelSaved, hideToast, ignoreSecondTap, showFailure } from '../ui';
import { useDiscardGuard } from './useDiscardGuard';
import type { SchemaForm } from './useSchemaForm';

/** Most saves are over before a spinner could be seen. */
const BUSY_AFTER_MS = 200;

/** Saves a form once and leaves it, without drawing it again on the way. */
export function useSaving<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  onSave: (values: Output) => Promise<unknown>
) {
  const { isDirty } = useFormState({ control: form.control });
  const [busy, setBusy] = useState(false);
  // State would change too late for the second tap of a double tap.
  const taken = useRef(false);
  useDiscardGuard(isDirty, taken);

  async function save() {
    if (taken.current) return;
    taken.current = true;
    // An earlier Undo would be taken for this save's.
    hideToast();
    const slow = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    try {
      const checked = form.schema.safeParse(form.getValues());
      // Submitting marks the faulty fields and goes to the first, but it also redraws them all.
      if (!checked.success) await form.handleSubmit(noop)();
      const outcome = checked.success && (await onSave(checked.data));
      taken.current = outcome !== false;
      if (outcome === false) return;
      feelSaved();
      ignoreSecondTap();
      (typeof outcome === 'function' ? outcome : goBack)();
    } catch (error) {
      taken.current = false;
      showFailure(error);
    } finally {
      clearTimeout(slow);
      setBusy(false);
    }
  }
  return { save, busy };
}
