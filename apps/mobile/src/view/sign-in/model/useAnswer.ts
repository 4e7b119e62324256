import { zodResolver } from '@hookform/resolvers/zod';
import { fieldMessage } from '@kesedar/core/form';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { describeRefusal } from './flow';

interface Answer {
  name: 'email' | 'code';
  schema: z.ZodType<string, string>;
  initial?: string;
  send: (answer: string) => Promise<void>;
}

/** A form of one field, never sent twice at once, with the server's refusal under the field. */
export function useAnswer({ name, schema, initial = '', send }: Answer) {
  const form = useForm({
    resolver: zodResolver(z.object({ answer: schema }), { error: () => `account:errors.${name}` }),
    defaultValues: { answer: initial },
    // What is half typed is not yet wrong.
    reValidateMode: 'onSubmit',
  });
  const sending = useRef(false);

  async function submit() {
    if (sending.current) return;
    sending.current = true;
    try {
      await form.handleSubmit(({ answer }) => send(answer))();
    } catch (error) {
      const text = describeRefusal(error);
      form.setError('answer', { message: fieldMessage('account:errors.worded', { text }) });
    }
    sending.current = false;
  }
  return { form, submit, busy: form.formState.isSubmitting };
}
