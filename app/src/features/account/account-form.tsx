import { useFormik } from 'formik';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';
import { Button, type ButtonProps } from '../../ui/controls/button';
import { TextField, type TextFieldProps } from '../../ui/controls/field';
import { Notice } from '../../ui/controls/notice';
import { useOnlineAction } from '../../ui/controls/use-reconnect';

export const EMAIL: TextFieldProps = { label: 'Email', inputMode: 'email', autoComplete: 'email' };
export const PASSWORD: TextFieldProps = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
};

interface AccountFormProps<Values> extends Pick<ButtonProps, 'label' | 'kind'> {
  /** The server's own schema for the request. */
  schema: z.ZodType<Values>;
  fields: Record<keyof Values, TextFieldProps>;
  /** What is known already. */
  given?: Record<string, string>;
  /** Hears each edit of a field. */
  onEdit?(name: string, text: string): void;
  onSubmit(values: Values): Promise<unknown>;
}

const SLOW_MS = 4000;

/** Appears once it has been mounted for a while. */
function StillTrying(): ReactElement | false {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow && <Notice text="The server is slow to answer. Still trying…" />;
}

export function AccountForm<Values>({
  schema,
  fields,
  given = {},
  label,
  kind = 'primary',
  onEdit,
  onSubmit,
}: AccountFormProps<Values>): ReactElement {
  const entries = Object.entries<TextFieldProps>(fields);
  const inputs = useRef<(TextInput | null)[]>([]);
  const send = useOnlineAction(onSubmit);
  const filled = (values: Record<string, string>): object =>
    Object.fromEntries(entries.map(([name]) => [name, values[name] ?? '']));
  const { values, errors, submitCount, setFieldValue, submitForm } = useFormik<Record<string, string>>({
    initialValues: given,
    validate: (typed) =>
      Object.fromEntries(
        schema.safeParse(filled(typed)).error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
      ),
    onSubmit: (typed) => send.run(schema.parse(filled(typed))),
  });
  return (
    <>
      {entries.map(([name, field], index) => (
        <TextField
          key={name}
          ref={(input) => void (inputs.current[index] = input)}
          testID={name}
          autoCapitalize="none"
          autoCorrect={false}
          value={values[name] ?? ''}
          error={submitCount > 0 ? errors[name] : null}
          enterKeyHint={index === entries.length - 1 ? 'go' : 'next'}
          onChangeText={(text) => {
            void setFieldValue(name, text);
            send.clearError();
            onEdit?.(name, text);
          }}
          onSubmitEditing={() =>
            index === entries.length - 1 ? void submitForm() : inputs.current[index + 1]?.focus()
          }
          {...field}
        />
      ))}
      {send.error && <Notice kind="error" text={send.error} />}
      <Button kind={kind} label={label} testID="submit" busy={send.busy} onPress={submitForm} />
      {send.busy && <StillTrying />}
    </>
  );
}
