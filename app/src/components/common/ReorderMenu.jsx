import MenuButton from './MenuButton';

/** A menu that moves or removes `items[index]` and passes the new list to `onChange`. */
const ReorderMenu = ({ title, items, index, onChange }) => {
  const otherItems = items.filter((_, itemIndex) => itemIndex !== index);
  const moveItem = (targetIndex) =>
    onChange([...otherItems.slice(0, targetIndex), items[index], ...otherItems.slice(targetIndex)]);
  return (
    <MenuButton
      variant="plain"
      label={`Move or remove ${title}`}
      title={title}
      actions={[
        index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => moveItem(index - 1) },
        index < items.length - 1 && {
          label: 'Move down',
          icon: 'arrow-down',
          onPress: () => moveItem(index + 1),
        },
        {
          label: 'Remove',
          icon: 'delete-outline',
          tone: 'danger',
          onPress: () => onChange(otherItems),
        },
      ]}
    />
  );
};

export default ReorderMenu;
