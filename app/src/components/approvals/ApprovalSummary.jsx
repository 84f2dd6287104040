import { View } from 'react-native';
import { APPROVAL_STATE_STYLES } from '../../constants/approvalStates';
import { MODULES } from '../../constants/modules';
import { useDirectory } from '../../store/directoryStore';
import { formatInstant } from '../../utils/format';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import ApprovalStatePill from './ApprovalStatePill';

const ApprovalSummary = ({ approval: { title, state, authorId, createdAt } }) => {
  const author = useDirectory().getMember(authorId);
  return (
    <View className="flex-row gap-3">
      <IconTile
        isSolid
        size="medium"
        icon={MODULES.approval.icon}
        tone={APPROVAL_STATE_STYLES[state].tone}
      />
      <View className="flex-1 gap-1">
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <ApprovalStatePill state={state} />
          <AppText variant="meta" className="shrink">
            {author.name} · {formatInstant(createdAt)}
          </AppText>
        </View>
      </View>
    </View>
  );
};

export default ApprovalSummary;
