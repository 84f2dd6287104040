import { toDialString } from '@intray/rules/org/phoneNumbers.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { callMember, saveMemberContact, openSmsComposer } from '../../services/memberContact';
import { openScreen } from '../../services/navigation';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';
import AddToGroupSheet from './AddToGroupSheet';

const MemberActions = ({ member }) => {
  const [isChoosingGroups, setIsChoosingGroups] = useState(false);
  const hasNoPhone = toDialString(member.phone) === '';
  return (
    <Card isPadded={false}>
      <View className="flex-row flex-wrap py-2">
        <ActionTile
          label="Call"
          icon="phone-outline"
          tone="good"
          disabled={hasNoPhone}
          onPress={() => callMember(member)}
        />
        <ActionTile
          label="SMS"
          icon="message-text-outline"
          tone="action"
          disabled={hasNoPhone}
          onPress={() => openSmsComposer(member)}
        />
        <ActionTile
          label="Save contact"
          icon="account-plus-outline"
          tone="brand"
          onPress={() => saveMemberContact(member)}
        />
        <ActionTile
          label="Send mail"
          icon="email-outline"
          tone="action"
          onPress={() => openScreen('MailCompose', { to: [member.email] })}
        />
        <ActionTile
          label="Send note"
          icon="note-text-outline"
          tone="good"
          onPress={() => openScreen('NoteCompose', { recipientIds: [member.id] })}
        />
        <ActionTile
          label="Add to My Group"
          icon="account-star-outline"
          tone="warning"
          onPress={() => setIsChoosingGroups(true)}
        />
      </View>
      {isChoosingGroups ? (
        <AddToGroupSheet member={member} onClose={() => setIsChoosingGroups(false)} />
      ) : null}
    </Card>
  );
};

const ActionTile = ({ label, icon, tone, disabled, onPress }) => {
  const [runAction] = useAction(onPress);
  return (
    <Touchable
      disabled={disabled}
      onPress={runAction}
      className="w-1/3 items-center gap-1.5 px-1 py-3"
    >
      <IconTile icon={icon} tone={tone} size="medium" />
      <AppText variant="label" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
};

export default MemberActions;
