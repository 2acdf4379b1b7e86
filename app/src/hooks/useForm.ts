import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';

/** Text fields checked by the server's own schema, and the call that submits them. */
export function useForm<Field extends string, Parsed>(
  schema: z.ZodType<Parsed>,
  initial: Record<Field, string>,
  send: (parsed: Parsed) => Promise<unknown>,
) {
  const [values, setValues] = useState(initial);
  const [showsErrors, setShowsErrors] = useState(false);
  const mutation = useMutation({ mutationFn: send });
  const parsed = schema.safeParse(values);

  return {
    values,
    busy: mutation.isPending,
    failure: mutation.error,
    field: (name: Field) => ({
      value: values[name],
      onChangeText: (text: string) => setValues((current) => ({ ...current, [name]: text })),
      error: showsErrors
        ? parsed.error?.issues.find(({ path }) => path[0] === name)?.message
        : undefined,
    }),
    submit: () => {
      setShowsErrors(true);
      if (parsed.success && !mutation.isPending) mutation.mutate(parsed.data);
    },
  };
}
