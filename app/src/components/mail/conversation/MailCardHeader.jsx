import { listRecipients } from '@intray/rules/mail/recipients.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useDirectory } from '../../../store/directoryStore';
import { useCurrentMember } from '../../../store/sessionStore';
import { formatInstant } from '../../../utils/format';
import AppText from '../../common/AppText';
import Divider from '../../common/Divider';
import Icon from '../../common/Icon';
import StatePill from '../../common/StatePill';
import Touchable from '../../common/Touchable';
import MailAvatar from '../MailAvatar';
import MailAddressDetails from './MailAddressDetails';
import MailMenu from './MailMenu';

const MailCardHeader = ({ mail, senderLabel, onCollapse, onAction }) => {
  const [showsDetails, setShowsDetails] = useState(false);
  const member = useCurrentMember();
  const recipientNames = listRecipients(mail).map((address) =>
    address === member.email ? 'me' : mail.names[address] || address,
  );
  const SenderContainer = onCollapse ? Touchable : View;

  return (
    <View>
      <View className="-mr-3 flex-row items-start">
        <SenderContainer
          {...(onCollapse && { 'aria-expanded': true, onPress: onCollapse })}
          className="min-h-11 flex-1 flex-row items-center gap-3"
        >
          <MailAvatar name={senderLabel} isExternal={mail.external} />
          <SenderText mail={mail} senderLabel={senderLabel} />
        </SenderContainer>
        <MailMenu mail={mail} senderLabel={senderLabel} onAction={onAction} />
      </View>
      <Touchable
        aria-expanded={showsDetails}
        onPress={() => setShowsDetails(!showsDetails)}
        className="min-h-11 flex-row items-center justify-between gap-2"
      >
        <View className="flex-1 flex-row items-center">
          <AppText tone="secondary" numberOfLines={1} className="shrink">
            {recipientNames.length > 0 ? `To ${recipientNames.join(', ')}` : 'No recipient shown'}
          </AppText>
          <Icon name={showsDetails ? 'chevron-up' : 'chevron-down'} size={18} />
        </View>
        <AppText variant="meta">{formatInstant(mail.date)}</AppText>
      </Touchable>
      {showsDetails ? <MailAddressDetails mail={mail} /> : <Divider />}
    </View>
  );
};

const SenderText = ({ mail, senderLabel }) => {
  const { getMember, describeMember } = useDirectory();
  const memberDescription = mail.external ? '' : describeMember(getMember(mail.senderId));
  const subtitle = memberDescription || mail.from.address;
  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-2">
        <AppText variant="rowTitle" numberOfLines={2} className="shrink">
          {senderLabel}
        </AppText>
        {mail.external ? <StatePill label="Outside" tone="warning" /> : null}
      </View>
      {subtitle === senderLabel ? null : <AppText variant="meta">{subtitle}</AppText>}
    </View>
  );
};

export default MailCardHeader;
