import { useEffect, useState } from 'react';

import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';

import {
  type Draft,
  ENTITIES,
  type Entity,
  type RecordOf,
} from '@domain/entities';
import { tap } from '@libs/haptics';

import { type Errors, errorsOf, type Form, useForm } from './useForm';
import { useKeyboardOnArrival } from './useKeyboardOnArrival';
import { useLeaveGuard } from './useLeaveGuard';
import { useStoredValues, useRestoredValues } from './useOpenForms';
import { refusalText, useRecordActions } from './useRecordActions';
import { type SaveResult, useRecordWriter } from './useRecordWriter';

/** Every field of the record, under the values that the form keeps in its own way. */
export type EditorValues<E extends Entity, Own> = Omit<RecordOf<E>, keyof Own> &
  Own;

type EditorOptions<E extends Entity, Own> = {
  entity: E;
  /** The stored record, as it is now. */
  existing: RecordOf<E> | undefined;
  /** Only the values that are not the record's as they stand, such as typed numbers. Read once. */
  initial?: Own;
  /** The fields that those values stand for, or sentences for the ones that cannot be read. */
  toDraft?: (
    values: EditorValues<E, Own>,
  ) => Partial<Draft<E>> | { errors: Errors<Own> };
  /** The form value that shows a problem, by the last or first name in the problem's path. */
  shownAt?: Record<string, keyof Own>;
  /** In place of the plain save, such as to write several records at once. */
  save?: (draft: Draft<E>) => Promise<SaveResult<RecordOf<E>>>;
  /** Runs after a save. The screen closes by itself unless this returns `'navigated'`. */
  onSaved?: (record: RecordOf<E>) => void | 'navigated';
};

export type Editor<Values> = Pick<
  Form<Values>,
  'values' | 'field' | 'set' | 'attempts' | 'error'
> & {
  submit: () => Promise<void>;
  /** Deletes the stored record, with Undo. */
  remove?: () => Promise<void>;
};

const paramsOf = (route: {
  params?: object;
}): { id?: string; draft?: object; isUnsaved?: boolean } => route.params ?? {};

/** How many screens lie above the nearest one that is not about the record. */
const pagesOf = (id: string, routes: readonly { params?: object }[]): number =>
  Math.max(
    1,
    [...routes].reverse().findIndex(route => paramsOf(route).id !== id),
  );

/** Each field at its default. One that has none starts as empty text. */
const blankOf = (entity: Entity): object =>
  Object.fromEntries(
    Object.entries(ENTITIES[entity].schema.shape).map(([name, field]) => {
      const { data = '' } = field.safeParse(undefined);
      return [name, data];
    }),
  );

/** A form that saves a record, starting from the route's `draft`, and loses no edit without asking. */
export const useEditor = <E extends Entity, Own extends object = object>(
  options: EditorOptions<E, Own>,
): Editor<EditorValues<E, Own>> => {
  type Values = EditorValues<E, Own>;
  const { entity, existing, initial = {} } = options;
  const navigation = useNavigation();
  const { draft: given, isUnsaved } = paramsOf(useRoute());
  const records = useRecordWriter();
  const actions = useRecordActions();
  const [base] = useState(existing);
  const [start] = useState(
    () => ({ ...blankOf(entity), ...base, ...given, ...initial }) as Values,
  );
  const form = useForm({ ...start, ...useRestoredValues() });
  const [finish, setFinish] = useState<() => void>();

  const enteredIn = (
    values: Values,
    withInitial: boolean,
  ): [string, unknown][] =>
    Object.entries(values).filter(
      ([name, value]) =>
        (withInitial && name in initial) ||
        !isEqual(value, start[name as keyof Values]),
    );

  const hasEdits =
    !finish && (isUnsaved || enteredIn(form.values, false).length > 0);
  useLeaveGuard(hasEdits);
  // A new record keeps its first values too, since they come from the day and hour.
  const forgetValuesWith = useStoredValues(
    hasEdits ? Object.fromEntries(enteredIn(form.values, !base)) : null,
  );
  useKeyboardOnArrival();

  // Leaves a render after the guard is lifted, so that native screens know of it too.
  useEffect(() => {
    finish?.();
  }, [finish]);

  const save = async (values: Values): Promise<Errors<Values> | void> => {
    const converted = options.toDraft?.(values) ?? {};
    if ('errors' in converted) {
      return converted.errors as Errors<Values>;
    }
    // A field that was left alone keeps what sync has brought since the form opened.
    const plain = enteredIn(values, true).filter(
      ([name]) => name in ENTITIES[entity].schema.shape,
    );
    const draft = {
      ...(existing ?? base),
      ...given,
      ...Object.fromEntries(plain),
      ...converted,
    } as Draft<E>;
    const result = await forgetValuesWith(
      options.save?.(draft) ?? records.save(entity, draft, { base }),
    );
    if (!result.ok) {
      return {
        root: result.failure && refusalText(result),
        ...errorsOf(result.problems, options.shownAt),
      } as Errors<Values>;
    }
    tap();
    setFinish(() => () => {
      if (options.onSaved?.(result.record) !== 'navigated') {
        navigation.goBack();
      }
    });
  };

  const remove = async (record: RecordOf<E>): Promise<void> => {
    if (await actions.remove(entity, record)) {
      const pages = pagesOf(record.id, navigation.getState()?.routes ?? []);
      setFinish(() => () => navigation.dispatch(StackActions.pop(pages)));
    }
  };

  const attempt: Form<Values>['attempt'] = async action =>
    finish ? undefined : form.attempt(action);

  return {
    ...form,
    submit: () => attempt(save),
    remove: existing && (() => attempt(() => remove(existing))),
  };
};
