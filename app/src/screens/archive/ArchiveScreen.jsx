import { View } from 'react-native';
import ArchiveFolderGrid from '../../components/archive/ArchiveFolderGrid';
import OwnArchiveList from '../../components/archive/OwnArchiveList';
import Section from '../../components/common/Section';

const ArchiveScreen = () => (
  <OwnArchiveList
    title="Archive"
    emptyTitle="Nothing filed yet"
    listHeader={
      <View className="gap-2">
        <ArchiveFolderGrid />
        <Section title="All my items" />
      </View>
    }
  />
);

export default ArchiveScreen;
