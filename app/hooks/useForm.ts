import { useLayoutEffect, useRef, useState } from 'react';

import {
  createFormControl,
  type FieldErrors,
  type FieldValues,
} from 'react-hook-form';

import type { Problem } from '@domain/entities/problems';

import { failureText } from './failures';
import { refusalText } from './useRecordActions';

/** Sentences by field; `root` holds one that belongs to no field. */
export type Errors<Values> = Partial<Record<keyof Values | 'root', string>>;

export type Form<Values> = {
  values: Values;
  /** Spread on a form control. */
  field: <Name extends keyof Values>(
    name: Name,
  ) => {
    value: Values[Name];
    onChange: (value: Values[Name]) => void;
    error?: string;
  };
  set: (patch: Partial<Values>) => void;
  /** Runs one action at a time, and shows the errors that it returns or throws. */
  attempt: (
    action: (values: Values) => Promise<Errors<Values> | void>,
  ) => Promise<void>;
  attempts: number;
  isBusy: boolean;
  /** A refusal that belongs to no field on the page. */
  error?: string;
  clearErrors: () => void;
};

/** The first problem of each field. `shownAt` names a field by the last or first name in a problem's path. */
export const errorsOf = (
  problems: readonly Problem[],
  shownAt: Record<string, PropertyKey> = {},
): Errors<FieldValues> =>
  Object.fromEntries(
    [...problems].reverse().map(problem => {
      const path = problem.field.split('.');
      return [
        shownAt[path[path.length - 1]] ?? shownAt[path[0]] ?? path[0],
        refusalText({ ok: false, problems: [problem] }),
      ];
    }),
  );

/** The state of every form. `initial` is read once. */
export const useForm = <Values extends object>(
  initial: Values,
): Form<Values> => {
  // The library's own hook draws a form twice when it opens.
  const [form] = useState(() =>
    createFormControl<FieldValues>({ defaultValues: initial }),
  );
  const [{ values, errors = {}, submitCount = 0 }, setState] = useState<{
    values: FieldValues;
    errors?: FieldErrors;
    submitCount?: number;
  }>({ values: initial });
  useLayoutEffect(
    () =>
      form.subscribe({
        formState: { values: true, errors: true },
        callback: setState,
      }),
    [form],
  );
  const [isBusy, setIsBusy] = useState(false);
  const [shown] = useState(() => new Set<PropertyKey>());
  const isRunning = useRef(false);

  const set: Form<Values>['set'] = patch => {
    form.setValues(patch);
    form.clearErrors([...Object.keys(patch), 'root']);
  };

  return {
    values: values as Values,
    set,
    field: name => {
      shown.add(name);
      return {
        value: values[name as string],
        onChange: value => set({ [name]: value } as object),
        error: errors[name as string]?.message as string | undefined,
      };
    },
    attempt: async action => {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      setIsBusy(true);
      form.clearErrors();
      await form.handleSubmit(async typed => {
        const found = await action(typed as Values).catch(failure => ({
          root: failureText(failure),
        }));
        for (const [name, message] of Object.entries(found ?? {})) {
          if (message) {
            form.setError(shown.has(name) ? name : 'root', { message });
          }
        }
      })();
      isRunning.current = false;
      setIsBusy(false);
    },
    attempts: submitCount,
    isBusy,
    error: errors.root?.message,
    clearErrors: () => form.clearErrors(),
  };
};
