import { useState } from 'react';
import IconButton from '../common/IconButton';
import Loaded from '../common/Loaded';
import Screen from '../common/Screen';

/**
 * The Members screen of the room or project in `source`. `children(data)` renders its content, and
 * `renderAddSheet(data, onClose)` the sheet that adds members.
 */
const MemberListScreen = ({ source, renderAddSheet, children }) => {
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <IconButton
      variant="primary"
      icon="account-plus"
      label="Add members"
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Screen title="Members" subtitle={source.data?.name} actions={source.data && addButton}>
      <Loaded source={source}>{children}</Loaded>
      {isAdding && source.data ? renderAddSheet(source.data, () => setIsAdding(false)) : null}
    </Screen>
  );
};

export default MemberListScreen;
