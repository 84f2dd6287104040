import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { showWarningToast } from '../services/toasts';
import { useAction } from './useAction';

const pendingInputsByControl = new WeakMap();

/** Creates a react-hook-form form that is validated by the yup `schema`. */
export const useAppForm = (schema, defaultValues, schemaContext) =>
  useForm({ resolver: yupResolver(schema), defaultValues, context: schemaContext });

/**
 * Returns `[submit, isSubmitting]`. `submit` validates `form`, then calls `onValid(values)`.
 * The server's field errors appear beside the fields of the same name, or of the name that
 * `fieldNamesByPath` gives.
 */
export function useSubmit(form, onValid, fieldNamesByPath = {}) {
  async function submitValues(values) {
    try {
      await onValid(values);
    } catch (error) {
      const fieldNames = { attachmentIds: 'attachments', ...fieldNamesByPath };
      for (const [path, message] of Object.entries(error.fields ?? {})) {
        form.setError(fieldNames[path] ?? path, { type: 'server', message });
      }
      throw error;
    }
  }

  // The invalid field may be scrolled out of view.
  const showValidationToast = () => showWarningToast('Check the marked fields');

  return useAction(async () => {
    const pendingInputs = [...(pendingInputsByControl.get(form.control) ?? [])];
    const commitResults = pendingInputs.map((commitInput) => commitInput());
    if (commitResults.includes(false)) showValidationToast();
    else await form.handleSubmit(submitValues, showValidationToast)();
  });
}

/**
 * For a field that holds typed text outside the form's values. `commitInput()` runs before each
 * submit and stops it by returning false, so that a half-typed recipient is never dropped.
 */
export function usePendingInput(control, commitInput) {
  const commitLatestInput = useEffectEvent(commitInput);
  useEffect(() => {
    if (!pendingInputsByControl.has(control)) pendingInputsByControl.set(control, new Set());
    const commit = () => commitLatestInput();
    pendingInputsByControl.get(control).add(commit);
    return () => {
      pendingInputsByControl.get(control).delete(commit);
    };
  }, [control]);
}
