import { filterAttachableFiles } from '@intray/rules/attachments.js';
import { useLoadOnce } from '../../hooks/useLoadOnce';
import { getDevice } from '../../services/device';
import { showErrorToast, showWarningToast } from '../../services/toasts';
import { releaseAttachments } from '../../services/uploads';
import ActionSheet from '../common/ActionSheet';

/** Offers camera, album and files, and calls `onPick(files)` with those within the limits. */
const FileSourceSheet = ({ title = 'Attach', attachedCount = 0, onPick, onClose }) => {
  const { filePicker, permissions } = getDevice();
  const { data: cameraStatus } = useLoadOnce(() => permissions.getStatus('camera'));

  async function takePhoto() {
    if ((await permissions.requestPermission('camera')) === 'granted')
      return filePicker.takePhoto();
    showWarningToast('Camera access is off. You can still choose a photo from the album.');
    return [];
  }

  function acceptFiles(pickedFiles) {
    const { acceptedFiles, error } = filterAttachableFiles(pickedFiles, attachedCount);
    releaseAttachments(pickedFiles.filter((file) => !acceptedFiles.includes(file)));
    if (error) showWarningToast(error);
    if (acceptedFiles.length > 0) onPick(acceptedFiles);
  }

  const createAction = (label, icon, pickFiles) => ({
    label,
    icon,
    onPress: () => pickFiles().then(acceptFiles, showErrorToast),
  });

  return cameraStatus ? (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        cameraStatus !== 'denied' && createAction('Camera', 'camera-outline', takePhoto),
        createAction('Album', 'image-multiple-outline', filePicker.pickPhotos),
        createAction('Files', 'folder-outline', filePicker.pickDocuments),
      ]}
    />
  ) : null;
};

export default FileSourceSheet;
