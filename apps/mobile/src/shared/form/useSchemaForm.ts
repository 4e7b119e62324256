import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  /** What the fields would hold if the form were opened now. */
  given: Input;
  schema: z.ZodType<Output, Input>;
};

/**
 * A form checked by one of core's schemas: on Save, and from then on while typing. A field that
 * the user has left alone follows its default, so saving keeps what another device changed
 * while the form was open.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const given = defaultValues as Input;
  const followed = useRef(given);

  useEffect(() => {
    const earlier = followed.current;
    followed.current = given;
    for (const name of Object.keys(given) as Path<Input>[]) {
      if (isEqual(given[name], earlier[name]) || !isEqual(form.getValues(name), earlier[name]))
        continue;
      resetField(form, name, given[name]);
    }
  });
  return { ...form, given, schema };
}

/** Sets a field as its default, so that it does not count as unsaved work. */
export function resetField<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  name: Path<Input>,
  value: unknown
) {
  // Only a registered field can be reset, and a folded one is not on screen.
  form.register(name);
  form.resetField(name, { defaultValue: value as PathValue<Input, Path<Input>> });
}
