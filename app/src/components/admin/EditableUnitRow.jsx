import { useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { deleteUnit, updateUnit } from '../../store/adminStore';
import { useDirectory } from '../../store/directoryStore';
import MenuButton from '../common/MenuButton';
import DirectoryRow from '../org/DirectoryRow';

/** `unit` comes from `flattenUnitTree`. `onEdit` gets it, or the initial values of a new unit. */
const EditableUnitRow = ({ unit, onEdit }) => {
  const { units, getMember } = useDirectory();
  const siblings = units.filter(({ parentId }) => parentId === unit.parentId);
  const index = siblings.findIndex(({ id }) => id === unit.id);
  const [moveUnit] = useAction((order) => updateUnit(unit.id, { order }));
  const [confirmDeletion] = useConfirmedAction(
    {
      title: `Delete ${unit.name}?`,
      message: 'Only a unit without members or other units in it can be deleted.',
      confirmLabel: 'Delete',
    },
    () => deleteUnit(unit.id),
  );

  const menuActions = [
    { label: 'Rename, move or set head', icon: 'pencil-outline', onPress: () => onEdit(unit) },
    { label: 'Add a unit inside', icon: 'plus', onPress: () => onEdit({ parentId: unit.id }) },
    index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveUnit(index - 1) },
    index < siblings.length - 1 && {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => moveUnit(index + 1),
    },
    {
      label: 'Delete unit',
      icon: 'delete-outline',
      tone: 'danger',
      onPress: confirmDeletion,
    },
  ];

  return (
    <DirectoryRow
      depth={unit.path.length - 1}
      icon="account-group-outline"
      tone="brand"
      title={unit.name}
      subtitle={unit.headId ? `Head: ${getMember(unit.headId).name}` : 'No head'}
      onPress={() => onEdit(unit)}
      accessory={
        <MenuButton
          variant="plain"
          label={`Options for ${unit.name}`}
          title={unit.name}
          actions={menuActions}
        />
      }
    />
  );
};

export default EditableUnitRow;
