import {
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import isEqual from 'react-fast-compare';
import type { AnyObjectSchema } from 'yup';

import { createCommonFields, createId } from '../core/records/createRecord';
import { t } from '../i18n';
import type { CommonFields } from '../models/recordBase';
import type {
  RecordFields,
  RecordOfType,
  RecordType,
} from '../models/vaultRecord';
import { selectNextPalette, selectRecord } from '../reducers/recordSelectors';
import { saveRecord } from '../reducers/recordThunks';
import { useDraft } from './useDraft';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useVaultDispatch, useVaultStore } from './useVaultStore';

/** What one record type adds to the shared editor. */
export interface RecordForm<T extends RecordType, Values> {
  type: T;
  /** The types that share one palette sequence. Defaults to `type` alone. */
  paletteTypes?: readonly RecordType[];
  /** Made with `createFormSchema`. */
  schema: AnyObjectSchema;
  /** JSON values only. A file id keeps the name that FileReferences gives it. */
  toValues(record: RecordOfType<T> | undefined): Values;
  toFields(values: Values): RecordFields<T>;
}

interface RecordEditorOptions<Values> {
  /** Undefined, or an id that is not stored yet, creates a record. */
  recordId: string | undefined;
  /** Starting values of a new record that do not count as changes. */
  defaults?: Partial<Values>;
  /** Must leave the editor. */
  onSaved(recordId: string): void;
}

/** Form state, saving, the draft and the discard prompt for any record type. */
export function useRecordEditor<T extends RecordType, Values extends object>(
  form: RecordForm<T, Values>,
  options: RecordEditorOptions<Values>,
) {
  type FormValues = Values & CommonFields;
  const { crypto } = useServices();
  const store = useVaultStore();
  const dispatch = useVaultDispatch();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const { showToast, showError } = useToast();

  const [initial] = useState(() => {
    const state = store.getState();
    const draft = state.drafts[routeKey];
    const recordId = draft?.recordId ?? options.recordId ?? createId(crypto);
    const record = selectRecord(state, [form.type], recordId);
    const { favourite, pinned, palette, customFields }: CommonFields =
      record ??
      createCommonFields(
        selectNextPalette(state, form.paletteTypes ?? [form.type]),
      );
    const values: FormValues = {
      ...form.toValues(record),
      ...(!record && options.defaults),
      ...{ favourite, pinned, palette, customFields },
    };
    const draftValues = draft?.values as FormValues | undefined;
    return { recordId, isNew: !record, values, draftValues };
  });
  const [savedValues, setSavedValues] = useState(initial.values);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const [exit, setExit] = useState<{ leave(): void } | null>(null);
  const isSavingRef = useRef(false);

  async function commitValues(values: FormValues) {
    const { favourite, pinned, palette, customFields } = values;
    const fields = {
      ...form.toFields(values),
      ...{ favourite, pinned, palette },
      customFields: customFields.filter(field => field.label || field.value),
    };
    await dispatch(saveRecord(form.type, fields, initial.recordId));
  }

  const formik = useFormik<FormValues>({
    initialValues: initial.draftValues ?? initial.values,
    validationSchema: form.schema,
    validateOnMount: true,
    onSubmit: async values => {
      await commitValues(values);
      setExit({ leave: () => options.onSaved(initial.recordId) });
    },
  });

  const hasChanges = !exit && !isEqual(formik.values, savedValues);
  useDraft(initial.recordId, hasChanges ? formik.values : null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  // Leaving waits for this render, which lifts the guard and drops the draft.
  useEffect(() => exit?.leave(), [exit]);

  async function save() {
    if (isSavingRef.current || exit) {
      return;
    }
    isSavingRef.current = true;
    try {
      if (Object.keys(await formik.validateForm()).length > 0) {
        showToast(t('editor.invalid'), 'error');
      }
      await formik.submitForm();
    } catch (error) {
      showError(error);
    } finally {
      isSavingRef.current = false;
    }
  }

  return {
    formik,
    recordId: initial.recordId,
    isNew: initial.isNew,
    hasChanges,
    save,
    /** Like `setValues`, and saves at once if nothing else is unsaved. */
    applyChanges(changes: Partial<FormValues>) {
      const values = { ...formik.values, ...changes };
      void formik.setValues(values);
      if (!initial.isNew && !hasChanges) {
        setSavedValues(values);
        commitValues(values).catch((error: unknown) => {
          setSavedValues(savedValues);
          showError(error);
        });
      }
    },
    /** Leaves without the discard prompt, for example after a delete. */
    close: () => setExit({ leave: navigation.goBack }),
    discardPrompt: pendingAction && {
      onConfirm: () =>
        setExit({ leave: () => navigation.dispatch(pendingAction) }),
      onClose: () => setPendingAction(null),
    },
  };
}

export type RecordEditor<Values extends object> = ReturnType<
  typeof useRecordEditor<RecordType, Values>
>;
