import { useEffect, useEffectEvent, useRef } from 'react';
import { useDraftProperty } from '../services/drafts/draftStore';

/**
 * Saves every change of `form` as the draft `id` of `draftKind`. The caller restores a draft by
 * passing `draftKind.getDraft(id)?.values` as the form's default values. `baseVersion` is the
 * version of the server's copy, if the form was opened from one.
 */
export function useDraft(draftKind, id, form, baseVersion) {
  const isUnsent = useDraftProperty(draftKind.kind, id, 'isUnsent');
  const hasConflict = useDraftProperty(draftKind.kind, id, 'hasConflict');
  const savedJsonRef = useRef(null);

  // The subscription also fires for blur and validation, which must not create a draft.
  const saveIfChanged = useEffectEvent((values) => {
    const json = JSON.stringify(values);
    if (json === savedJsonRef.current) return;
    savedJsonRef.current = json;
    draftKind.saveDraft(id, values, baseVersion);
  });

  const { getValues, subscribe } = form;
  useEffect(() => {
    savedJsonRef.current = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => saveIfChanged(values),
    });
  }, [getValues, subscribe]);

  return {
    isUnsent: Boolean(isUnsent),
    hasConflict: Boolean(hasConflict),
    /** See `submitDraft` in `defineDraftKind`. */
    submitDraft(send) {
      draftKind.saveDraft(id, getValues(), baseVersion);
      return draftKind.submitDraft(id, send);
    },
    discardDraft: () => draftKind.discardDraft(id),
  };
}
