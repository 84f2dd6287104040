import { IMPORT_SIZE_MESSAGE } from '@intray/rules/org/importColumns.js';
import { MAX_IMPORT_BYTES } from '@intray/rules/org/limits.js';
import { useEffect, useState } from 'react';
import { getDevice } from '../services/device';
import { importMembers, previewImport } from '../store/adminStore';
import { getErrorMessage } from '../utils/errors';
import { useAction } from './useAction';

/** The steps of an import: a `file` gets a `preview` or an `errorMessage`, and then a `result`. */
export function useMemberImport() {
  const [state, setState] = useState({});
  const { file } = state;

  useEffect(() => {
    if (file) return () => getDevice().filePicker.deleteLocalFile(file.localId);
  }, [file]);

  const [chooseFile, isChoosing] = useAction(async () => {
    const [pickedFile] = await getDevice().filePicker.pickDocuments({ multiple: false });
    if (pickedFile) setState(await loadPreview(pickedFile));
  });

  const [runImport, isImporting] = useAction(async (firstPasswords) => {
    setState({ result: await importMembers(file, { firstPasswords }) });
  });

  return { ...state, chooseFile, isChoosing, runImport, isImporting };
}

async function loadPreview(file) {
  if (file.sizeBytes > MAX_IMPORT_BYTES) return { file, errorMessage: IMPORT_SIZE_MESSAGE };
  try {
    return { file, preview: await previewImport(file) };
  } catch (error) {
    return { file, errorMessage: getErrorMessage(error) };
  }
}
