import { View } from 'react-native';
import { isUnreadRow } from '../../../store/mail/mailboxRows';
import AppText from '../../common/AppText';
import HighlightedText from '../../common/HighlightedText';
import Icon from '../../common/Icon';
import StatePill from '../../common/StatePill';
import MailStatePill from '../status/MailStatePill';
import { isFullySent } from '../status/mailStates';

/** The three lines of a row. `description` is the result of `describeRow`. */
const MailRowText = ({ row, description, query, hasStar, isHighlighted }) => {
  const isUnread = isUnreadRow(row);
  // Lighter tones are below a contrast of 4.5 on the highlighted background.
  const getTone = (tone) => (isHighlighted ? 'label' : tone);
  return (
    <>
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1 flex-row items-center gap-1.5">
          <TextLine
            text={description.title}
            query={query}
            variant={isUnread ? 'rowTitle' : 'reading'}
          />
          {row.mailCount > 1 ? <StatePill label={row.mailCount} /> : null}
          {description.senderDomain ? (
            <AppText variant="meta" tone={getTone('warning')} numberOfLines={1} className="flex-1">
              {description.senderDomain}
            </AppText>
          ) : null}
        </View>
        {row.hasAttachments ? <Icon name="paperclip" size={16} /> : null}
        <AppText variant="meta" tone={getTone(isUnread ? 'action' : 'secondary')}>
          {description.time}
        </AppText>
      </View>
      <View className={hasStar ? 'pr-8' : ''}>
        <TextLine text={description.subject} query={query} variant={isUnread ? 'strong' : 'body'} />
        <View className="min-h-5 flex-row items-center gap-1.5">
          {isFullySent(row) ? null : <MailStatePill mail={row} />}
          {row.secure ? <Icon name="lock" size={14} tone="brand" /> : null}
          <TextLine text={description.excerpt} query={query} tone={getTone('secondary')} />
        </View>
      </View>
    </>
  );
};

const TextLine = ({ text, query, ...props }) => {
  const textProps = { numberOfLines: 1, className: 'shrink', ...props };
  if (query) return <HighlightedText text={text} query={query} {...textProps} />;
  return <AppText {...textProps}>{text}</AppText>;
};

export default MailRowText;
