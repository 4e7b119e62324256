import { useController, useFormContext } from 'react-hook-form';

/** One value of the surrounding form. `onEdit` hears only what the user changes. */
export function useField<Value extends string = string>(
  name: string,
  onEdit?: (value: Value) => void
) {
  const {
    field,
    fieldState,
    formState: { isSubmitted },
  } = useController<Record<string, string>>({ name });
  const { trigger } = useFormContext();
  return {
    value: (field.value ?? '') as Value,
    error: fieldState.error,
    attach: field.ref,
    leave: field.onBlur,
    change: (value: Value) => {
      field.onChange(value);
      onEdit?.(value);
      // One field can mend another's error, as a later date does an oversell.
      if (isSubmitted) void trigger();
    },
  };
}
