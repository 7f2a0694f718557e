import { useRef, useState } from 'react';

import type { ZodError } from 'zod';

import { problemsOf } from '@domain/entities/problems';
import { refusalText } from '@hooks/useRecordActions';

import { failureText } from './failures';

/** Sentences by field; `form` holds one that belongs to no field. */
export type Errors<Name extends string> = Partial<
  Record<Name | 'form', string>
>;

type AccountForm<Name extends string> = {
  values: Record<Name, string>;
  field: (name: Name) => {
    value: string;
    onChange: (value: string) => void;
    error?: string;
  };
  error?: string;
  isBusy: boolean;
  clearErrors: () => void;
  /** Runs one action at a time, and shows the errors that it returns or throws. */
  attempt: (action: () => Promise<Errors<Name> | void>) => Promise<void>;
};

export const errorsOf = (error: ZodError | undefined): Errors<string> =>
  Object.fromEntries(
    (error ? problemsOf(error) : [])
      .reverse()
      .map(problem => [
        problem.field,
        refusalText({ ok: false, problems: [problem] }),
      ]),
  );

/** A form that calls the server, where `useEditor` saves a record. */
export const useAccountForm = <Name extends string>(
  initial: Record<Name, string>,
): AccountForm<Name> => {
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Errors<Name>>({});
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  return {
    values,
    field: name => ({
      value: values[name],
      error: errors[name],
      onChange: value => {
        setValues(others => ({ ...others, [name]: value }));
        setErrors(shown => ({ ...shown, [name]: undefined, form: undefined }));
      },
    }),
    error: errors.form,
    isBusy,
    clearErrors: () => setErrors({}),
    attempt: async action => {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      setIsBusy(true);
      const found = await action().catch(
        error => ({ form: failureText(error) }) as Errors<Name>,
      );
      setErrors(found ?? {});
      setIsBusy(false);
      isRunning.current = false;
    },
  };
};
