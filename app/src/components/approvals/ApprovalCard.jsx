import { View } from 'react-native';
import { APPROVAL_STATE_STYLES } from '../../constants/approvalStates';
import { MODULES } from '../../constants/modules';
import { useDirectory } from '../../store/directoryStore';
import { useCurrentMember } from '../../store/sessionStore';
import { formatListTime } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import StatePill from '../common/StatePill';
import ApprovalStatePill from './ApprovalStatePill';

/** `item` is a row of GET /approvals: a document, or a mail that awaits approval. */
const ApprovalCard = ({ item, isUnsent, onPress }) => {
  const { type, title, excerpt, state, authorId, currentApproverId, updatedAt } = item;
  const { getMember } = useDirectory();
  const member = useCurrentMember();
  const isMail = type === 'mailApproval';
  const isAwaitingColleague = currentApproverId && currentApproverId !== member.id;

  return (
    <Card onPress={onPress} className="mx-4 mb-3 flex-row">
      <IconTile
        icon={(isMail ? MODULES.mail : MODULES.approval).icon}
        tone={APPROVAL_STATE_STYLES[state].tone}
      />
      <View className="flex-1 gap-1">
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="meta">
          {getMember(authorId).name} · {formatListTime(updatedAt)}
        </AppText>
        {excerpt ? <AppText numberOfLines={2}>{excerpt}</AppText> : null}
        <View className="mt-1 flex-row flex-wrap items-center gap-2">
          <ApprovalStatePill state={state} />
          {isMail ? <StatePill label="Mail" /> : null}
          {isUnsent ? <StatePill label="Not sent" tone="warning" /> : null}
          {isAwaitingColleague ? (
            <AppText variant="meta" className="shrink">
              With {getMember(currentApproverId).name}
            </AppText>
          ) : null}
        </View>
      </View>
    </Card>
  );
};

export default ApprovalCard;
