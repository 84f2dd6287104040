import { MAX_SHOWN_SNAPSHOT_LENGTH } from '@intray/rules/archive/limits.js';
import { sliceText } from '@intray/rules/text.js';
import { View } from 'react-native';
import { filesApi } from '../../api/files';
import ArchiveItemMenu from '../../components/archive/ArchiveItemMenu';
import ArchiveItemSummary from '../../components/archive/ArchiveItemSummary';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import LinkedText from '../../components/common/LinkedText';
import Loaded from '../../components/common/Loaded';
import NoticeStrip from '../../components/common/NoticeStrip';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import AttachmentList from '../../components/files/AttachmentList';
import FileActions from '../../components/files/FileActions';
import FileViewer from '../../components/files/FileViewer';
import { useCachedData } from '../../hooks/useCachedData';
import { goBackIfFocused } from '../../services/navigation';
import { archiveFolderStore, archiveItemStore } from '../../store/archiveStore';

const ArchiveItemScreen = ({ navigation, route }) => {
  const source = useCachedData(archiveItemStore, route.params.id);
  const folders = useCachedData(archiveFolderStore).data?.items;
  const closeScreen = () => goBackIfFocused(navigation);
  return (
    <Screen
      title="Archive"
      actions={source.data && <ArchiveItemMenu item={source.data} onDeleted={closeScreen} />}
    >
      <Loaded source={source}>
        {(item) => {
          const Content = item.sourceModule ? SnapshotContent : UploadContent;
          return (
            <Content item={item} summary={<ArchiveItemSummary item={item} folders={folders} />} />
          );
        }}
      </Loaded>
    </Screen>
  );
};

const UploadContent = ({ item, summary }) => (
  <>
    <View className="w-full max-w-3xl self-center p-4">{summary}</View>
    <Divider />
    <FileViewer file={item.file} />
  </>
);

const SnapshotContent = ({ item, summary }) => (
  <>
    <ScrollBody>
      {summary}
      {item.snapshotText.length > MAX_SHOWN_SNAPSHOT_LENGTH ? (
        <NoticeStrip
          tone="action"
          icon="information"
          message="Only the start is shown. Download it to read the rest."
        />
      ) : null}
      <Card>
        <LinkedText text={sliceText(item.snapshotText, MAX_SHOWN_SNAPSHOT_LENGTH)} />
      </Card>
      <AttachmentList files={item.attachments} />
    </ScrollBody>
    <FileActions getLocalFile={() => filesApi.downloadFile(item.file)} />
  </>
);

export default ArchiveItemScreen;
