import { splitQuotedHistory } from '@intray/rules/mail/quoting.js';
import { createExcerpt } from '@intray/rules/text.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { formatListTime } from '../../../utils/format';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import MailAvatar from '../MailAvatar';
import MailStatePill from '../status/MailStatePill';
import { isFullySent } from '../status/mailStates';

const CollapsedMailCard = ({ mail, senderLabel, onExpand }) => {
  const { secure, body } = mail;
  const excerpt = useMemo(
    () => (secure ? 'Secure mail' : createExcerpt(splitQuotedHistory(body).text)),
    [secure, body],
  );
  return (
    <Card isPadded={false} aria-expanded={false} onPress={onExpand}>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <MailAvatar name={senderLabel} isExternal={mail.external} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <AppText variant="strong" numberOfLines={1} className="flex-1">
              {senderLabel}
            </AppText>
            {isFullySent(mail) ? null : <MailStatePill mail={mail} />}
            {mail.hasAttachments ? <Icon name="paperclip" size={16} /> : null}
            <AppText variant="meta">{formatListTime(mail.date)}</AppText>
          </View>
          <AppText tone="secondary" numberOfLines={1}>
            {excerpt}
          </AppText>
        </View>
      </View>
    </Card>
  );
};

export default CollapsedMailCard;
