import { useController } from 'react-hook-form';

/** One value of the surrounding form. `onEdit` hears only what the user changes. */
export function useField<Value extends string = string>(
  name: string,
  onEdit?: (value: Value) => void
) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return {
    value: (field.value ?? '') as Value,
    error: fieldState.error,
    attach: field.ref,
    leave: field.onBlur,
    change: (value: Value) => {
      field.onChange(value);
      onEdit?.(value);
    },
  };
}
