import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

/** A form checked by one of core's schemas: on Save, and from then on while typing. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>
) {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}
