import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { releaseAttachments, uploadAttachment, useUploadStatusStore } from '../../services/uploads';
import { useIsOnline } from '../../store/connectionStore';
import { getErrorMessage, isConnectionError } from '../../utils/errors';
import AppButton from '../common/AppButton';
import IconButton from '../common/IconButton';
import FileRow from '../files/FileRow';
import FileSourceSheet from '../files/FileSourceSheet';
import UploadProgress from '../files/UploadProgress';
import FieldFrame from './FieldFrame';

/** Files from the camera, album or file picker. `uploadAttachments(value)` gives their ids. */
const AttachmentField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'attachments' });
  const [isPicking, setIsPicking] = useState(false);

  function removeAttachment(index) {
    releaseAttachments([field.value[index]]);
    field.onChange(field.value.filter((_, itemIndex) => itemIndex !== index));
  }

  return (
    <FieldFrame error={fieldState.error}>
      {field.value.map((attachment, index) => (
        <UploadingFileRow
          key={attachment.localId ?? attachment.id}
          attachment={attachment}
          onRemove={() => removeAttachment(index)}
        />
      ))}
      <AppButton
        variant="outline"
        icon="paperclip"
        label="Attach files or photos"
        onPress={() => setIsPicking(true)}
      />
      {isPicking ? (
        <FileSourceSheet
          attachedCount={field.value.length}
          onPick={(files) => field.onChange([...field.value, ...files])}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </FieldFrame>
  );
};

const UploadingFileRow = ({ attachment, onRemove }) => {
  const { id, localId, name, mime } = attachment;
  const isOnline = useIsOnline();
  const error = useUploadStatusStore((statuses) => statuses[localId]?.error);

  // A failure is shown through `error`, and sending tries again.
  useEffect(() => {
    uploadAttachment({ id, localId, name, mime }).catch(() => {});
  }, [id, localId, name, mime, isOnline]);

  return (
    <View className="rounded-xl border border-line bg-card dark:border-line-dark dark:bg-card-dark">
      <FileRow
        file={attachment}
        note={error && describeUploadError(error)}
        accessory={
          <IconButton variant="plain" icon="close" label={`Remove ${name}`} onPress={onRemove} />
        }
      />
      <UploadProgress file={attachment} />
    </View>
  );
};

const describeUploadError = (error) =>
  isConnectionError(error) ? 'Uploads when you are online' : getErrorMessage(error);

export default AttachmentField;
