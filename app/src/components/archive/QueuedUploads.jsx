import { View } from 'react-native';
import { removeQueuedEntry, retryQueuedEntry } from '../../services/sendQueue';
import { releaseAttachments, useUploadStatusStore } from '../../services/uploads';
import { useQueuedArchiveUploads } from '../../store/archiveStore';
import { useIsOnline } from '../../store/connectionStore';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ProgressBar from '../common/ProgressBar';
import FileRow from '../files/FileRow';

/** The uploads that the server does not have yet: those for `folderId`, or without it all. */
const QueuedUploads = ({ folderId }) =>
  useQueuedArchiveUploads()
    .filter(({ payload }) => !folderId || payload.folderId === folderId)
    .map((entry) => <QueuedUploadCard key={entry.id} entry={entry} />);

const QueuedUploadCard = ({ entry: { id, payload, errorMessage } }) => {
  const { file } = payload;
  const isOnline = useIsOnline();
  const progress = useUploadStatusStore((statuses) => statuses[file.localId]?.progress);
  const blockedReason = errorMessage ?? (isOnline ? null : 'Uploads when you are online');

  function cancelUpload() {
    removeQueuedEntry(id);
    releaseAttachments([file]);
  }

  const buttons = (
    <>
      {errorMessage ? (
        <IconButton
          variant="plain"
          icon="refresh"
          label={`Retry ${file.name}`}
          onPress={() => retryQueuedEntry(id)}
        />
      ) : null}
      <IconButton
        variant="plain"
        icon="close"
        label={`Cancel ${file.name}`}
        onPress={cancelUpload}
      />
    </>
  );

  return (
    <Card isPadded={false} className="mt-2">
      <FileRow
        file={file}
        note={blockedReason ?? 'Uploading'}
        accessory={blockedReason && buttons}
      />
      {progress === undefined ? null : (
        <View className="px-4 pb-3">
          <ProgressBar label={`Uploading ${file.name}`} percent={progress * 100} />
        </View>
      )}
    </Card>
  );
};

export default QueuedUploads;
