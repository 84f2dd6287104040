import { flattenUnitTree } from '@intray/rules/org/unitTree.js';
import { useState } from 'react';
import EditableUnitRow from '../../components/admin/EditableUnitRow';
import UnitSheet from '../../components/admin/UnitSheet';
import IconButton from '../../components/common/IconButton';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import { useDirectoryList } from '../../hooks/useDirectorySource';
import { useDirectory } from '../../store/directoryStore';

const AdminUnitsScreen = () => {
  const list = useDirectoryList(flattenUnitTree(useDirectory().units));
  const [editedUnit, setEditedUnit] = useState(null);
  const openNewUnit = () => setEditedUnit({});

  return (
    <Screen
      title="Units"
      actions={<IconButton variant="primary" icon="plus" label="New unit" onPress={openNewUnit} />}
    >
      <PagedList
        list={list}
        empty={{
          icon: 'sitemap-outline',
          title: 'No units yet',
          message: 'Add your departments and teams here, or let a member import make them.',
          action: { label: 'Add a unit', icon: 'plus', onPress: openNewUnit },
        }}
        renderItem={(unit) => <EditableUnitRow unit={unit} onEdit={setEditedUnit} />}
      />
      {editedUnit ? <UnitSheet unit={editedUnit} onClose={() => setEditedUnit(null)} /> : null}
    </Screen>
  );
};

export default AdminUnitsScreen;
