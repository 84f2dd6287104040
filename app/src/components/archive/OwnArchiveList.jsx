import { useState } from 'react';
import { View } from 'react-native';
import { usePagedList } from '../../hooks/usePagedList';
import { archiveFolderStore, archiveListStore, queueArchiveUpload } from '../../store/archiveStore';
import IconButton from '../common/IconButton';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';
import FileSourceSheet from '../files/FileSourceSheet';
import ArchiveItemCard from './ArchiveItemCard';
import QueuedUploads from './QueuedUploads';

/** A screen of my items, with Upload: those in `folderId`, or without it all of them. */
const OwnArchiveList = ({ folderId, title, menu, listHeader, emptyTitle }) => {
  const list = usePagedList(archiveListStore, { folderId, shared: false });
  const { items: folders } = usePagedList(archiveFolderStore);
  const [isPicking, setIsPicking] = useState(false);
  const uploadAction = { label: 'Upload', icon: 'upload', onPress: () => setIsPicking(true) };

  return (
    <Screen
      title={title}
      actions={
        <>
          {menu}
          <IconButton variant="primary" {...uploadAction} />
        </>
      }
    >
      <PagedList
        list={list}
        header={
          <View className="px-4 pt-2">
            <QueuedUploads folderId={folderId} />
            {listHeader}
          </View>
        }
        renderItem={(item) => <ArchiveItemCard item={item} folders={folderId ? [] : folders} />}
        empty={{
          icon: 'archive-outline',
          title: emptyTitle,
          message:
            'Upload a file, or choose “File in archive” on a mail, report or approval document.',
          action: uploadAction,
        }}
      />
      {isPicking ? (
        <FileSourceSheet
          title="Upload"
          onPick={(files) => files.forEach((file) => queueArchiveUpload({ file, folderId }))}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </Screen>
  );
};

export default OwnArchiveList;
