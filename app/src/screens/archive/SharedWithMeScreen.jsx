import ArchiveItemCard from '../../components/archive/ArchiveItemCard';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import { usePagedList } from '../../hooks/usePagedList';
import { archiveListStore } from '../../store/archiveStore';

const SharedWithMeScreen = () => (
  <Screen title="Shared with me">
    <PagedList
      list={usePagedList(archiveListStore, { shared: true })}
      renderItem={(item) => <ArchiveItemCard item={item} />}
      empty={{
        icon: 'folder-account-outline',
        title: 'Nothing shared with you yet',
        message: 'What colleagues share from their archive shows up here.',
      }}
    />
  </Screen>
);

export default SharedWithMeScreen;
