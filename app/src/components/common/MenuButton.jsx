import { useState } from 'react';
import ActionSheet from './ActionSheet';
import IconButton from './IconButton';

/** An icon button that opens an ActionSheet of `actions`. */
const MenuButton = ({ label, title = label, icon = 'dots-vertical', actions, ...buttonProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={icon} onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen ? (
        <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
};

export default MenuButton;
