import { removeQueuedEntry, retryQueuedEntry } from '../../services/sendQueue';
import { releaseAttachments } from '../../services/uploads';
import { useQueuedArchiveUploads } from '../../store/archiveStore';
import { useIsOnline } from '../../store/connectionStore';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import FileRow from '../files/FileRow';
import UploadProgress from '../files/UploadProgress';

/** The uploads that the server does not have yet: those for `folderId`, or without it all. */
const QueuedUploads = ({ folderId }) =>
  useQueuedArchiveUploads()
    .filter(({ payload }) => !folderId || payload.folderId === folderId)
    .map((entry) => <QueuedUploadCard key={entry.id} entry={entry} />);

const QueuedUploadCard = ({ entry: { id, payload, errorMessage } }) => {
  const { file } = payload;
  const isOnline = useIsOnline();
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
      <UploadProgress file={file} />
    </Card>
  );
};

export default QueuedUploads;
