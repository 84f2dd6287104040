import { useState } from 'react';
import { View } from 'react-native';
import ChipRow from '../../components/common/ChipRow';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import GroupSheet from '../../components/org/GroupSheet';
import MyGroupList from '../../components/org/MyGroupList';
import OrgTree from '../../components/org/OrgTree';

const VIEW_OPTIONS = [
  { value: 'units', label: 'Organization', icon: 'sitemap-outline' },
  { value: 'groups', label: 'My Groups', icon: 'account-star-outline' },
];

const OrgChartScreen = () => {
  const [view, setView] = useState('units');
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);
  const openGroupSheet = () => setIsCreatingGroup(true);
  return (
    <Screen
      title="Org chart"
      actions={
        view === 'groups' ? (
          <IconButton variant="primary" icon="plus" label="New group" onPress={openGroupSheet} />
        ) : null
      }
    >
      <View className="w-full max-w-3xl self-center py-2">
        <ChipRow label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === 'groups' ? <MyGroupList onCreate={openGroupSheet} /> : <OrgTree />}
      {isCreatingGroup ? <GroupSheet onClose={() => setIsCreatingGroup(false)} /> : null}
    </Screen>
  );
};

export default OrgChartScreen;
