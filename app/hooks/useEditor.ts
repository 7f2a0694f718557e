import { useEffect, useRef, useState } from 'react';

import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {
  type DefaultValues,
  type Path,
  useForm,
  useWatch,
} from 'react-hook-form';

import type { Draft, Entity, RecordOf } from '@domain/entities';
import { tap } from '@libs/haptics';

import { useKeyboardOnArrival } from './useKeyboardOnArrival';
import { useLeaveGuard } from './useLeaveGuard';
import { refusalText, useRecordActions } from './useRecordActions';
import {
  type SaveResult,
  type Unsaved,
  useRecordWriter,
} from './useRecordWriter';

type Errors<Values> = Partial<Record<keyof Values, string>>;

type EditorOptions<E extends Entity, Values> = {
  entity: E;
  /** The stored record, as it is now. Fields that the form does not give are kept from it. */
  existing: RecordOf<E> | undefined;
  /** The form's own shape, typed text included. Read once. */
  initial: Values;
  /** The fields to save, or sentences for the values that cannot be read. */
  toDraft: (values: Values) => Partial<Draft<E>> | { errors: Errors<Values> };
  /** The form value that shows a problem, by the last or first name in the problem's path. */
  shownAt?: Record<string, keyof Values>;
  /** In place of the plain save, such as to write several records at once. */
  save?: (draft: Draft<E>) => Promise<SaveResult<RecordOf<E>>>;
  /** Runs after a save. The screen closes by itself unless this returns `'navigated'`. */
  onSaved?: (record: RecordOf<E>) => void | 'navigated';
};

export type Editor<Values> = {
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
  submit: () => Promise<void>;
  /** Deletes the stored record, with Undo. */
  remove?: () => Promise<void>;
  attempts: number;
  /** A refusal that belongs to no field. */
  error?: string;
};

const paramsOf = (route: {
  params?: object;
}): { id?: string; isUnsaved?: boolean } => route.params ?? {};

/** How many screens lie above the nearest one that is not about the record. */
const pagesOf = (id: string, routes: readonly { params?: object }[]): number =>
  Math.max(
    1,
    [...routes].reverse().findIndex(route => paramsOf(route).id !== id),
  );

/** The one form hook: validation, saving once, and the question before leaving edits. */
export const useEditor = <E extends Entity, Values extends object>(
  options: EditorOptions<E, Values>,
): Editor<Values> => {
  const { entity, existing, shownAt = {} } = options;
  const navigation = useNavigation();
  const records = useRecordWriter();
  const actions = useRecordActions();
  const [{ initial, existing: base }] = useState(options);
  const form = useForm({
    defaultValues: initial as DefaultValues<Record<string, unknown>>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const [errors, setErrors] = useState<Errors<Values>>({});
  const [error, setError] = useState<string>();
  const [attempts, setAttempts] = useState(0);
  const [finish, setFinish] = useState<() => void>();
  const isBusy = useRef(false);

  const isEdited =
    paramsOf(useRoute()).isUnsaved ||
    JSON.stringify(values) !== JSON.stringify(initial);
  useLeaveGuard(isEdited && !finish);
  useKeyboardOnArrival();

  // Leaves a render after the guard is lifted, so that native screens know of it too.
  useEffect(() => {
    finish?.();
  }, [finish]);

  const set = (patch: Partial<Values>): void => {
    Object.entries(patch).forEach(([name, value]) =>
      form.setValue(name as Path<Record<string, unknown>>, value),
    );
    setError(undefined);
    setErrors(
      shown =>
        Object.fromEntries(
          Object.entries(shown).filter(([name]) => !(name in patch)),
        ) as Errors<Values>,
    );
  };

  const refuse = (found: Errors<Values>, other?: string): void => {
    isBusy.current = false;
    setErrors(found);
    setError(other);
    setAttempts(count => count + 1);
  };

  const showRefusal = (refusal: Unsaved): void => {
    const found: Errors<Values> = {};
    let other =
      refusal.problems.length === 0 ? refusalText(refusal) : undefined;
    for (const problem of refusal.problems) {
      const path = problem.field.split('.');
      const name =
        shownAt[path[path.length - 1]] ?? shownAt[path[0]] ?? path[0];
      const text = refusalText({ ok: false, problems: [problem] });
      if (name in initial) {
        found[name as keyof Values] ??= text;
      } else {
        other ??= text;
      }
    }
    refuse(found, other);
  };

  const submit = async (): Promise<void> => {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    const fields = options.toDraft(form.getValues() as Values);
    if ('errors' in fields) {
      return refuse(fields.errors as Errors<Values>);
    }
    const draft = { ...existing, ...fields } as Draft<E>;
    const result = await (options.save?.(draft) ??
      records.save(entity, draft, { base }));
    if (!result.ok) {
      return showRefusal(result);
    }
    tap();
    setFinish(() => () => {
      if (options.onSaved?.(result.record) !== 'navigated') {
        navigation.goBack();
      }
    });
  };

  const remove = async (record: RecordOf<E>): Promise<void> => {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    if (!(await actions.remove(entity, record))) {
      isBusy.current = false;
      return;
    }
    const pages = pagesOf(record.id, navigation.getState()?.routes ?? []);
    setFinish(() => () => navigation.dispatch(StackActions.pop(pages)));
  };

  return {
    values,
    field: name => ({
      value: values[name],
      onChange: value => set({ [name]: value } as unknown as Partial<Values>),
      error: errors[name],
    }),
    set,
    submit,
    remove: existing && (() => remove(existing)),
    attempts,
    error,
  };
};
