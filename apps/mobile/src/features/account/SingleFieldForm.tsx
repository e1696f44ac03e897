import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';

import { Button, TextField, type TextFieldProps } from '@/components';
import { describeError } from '@/data';

interface SingleFieldFormProps {
  field: TextFieldProps;
  /** Cleans the text; its first message is shown when the text is invalid. */
  schema: z.ZodType<string, string>;
  submitLabel: string;
  onSubmit: (value: string) => Promise<unknown>;
}

/** One field and its button. A rejected submission keeps the text and shows the cause under it. */
export function SingleFieldForm({ field, schema, submitLabel, onSubmit }: SingleFieldFormProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { mutate, isPending } = useMutation({
    mutationFn: onSubmit,
    onError: (cause) => setError(describeError(cause)),
  });

  function submitText() {
    const parsed = schema.safeParse(text);
    setError(parsed.error?.issues[0]?.message);
    if (parsed.success && !isPending) mutate(parsed.data);
  }

  return (
    <>
      <TextField
        {...field}
        value={text}
        error={error}
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={submitText}
      />
      <Button label={submitLabel} isLoading={isPending} onPress={submitText} />
    </>
  );
}
