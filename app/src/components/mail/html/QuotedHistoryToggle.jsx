import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import Touchable from '../../common/Touchable';

const QuotedHistoryToggle = ({ isExpanded, onPress }) => (
  <Touchable
    aria-expanded={isExpanded}
    onPress={onPress}
    className="min-h-11 flex-row items-center gap-1 self-start"
  >
    <Icon name={isExpanded ? 'chevron-up' : 'dots-horizontal'} tone="action" />
    <AppText variant="strong" tone="action">
      {isExpanded ? 'Hide quoted text' : 'Show quoted text'}
    </AppText>
  </Touchable>
);

export default QuotedHistoryToggle;
