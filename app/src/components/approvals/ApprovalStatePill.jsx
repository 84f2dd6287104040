import { STATE_LABELS } from '@intray/rules/approvals/text.js';
import { APPROVAL_STATE_STYLES } from '../../constants/approvalStates';
import StatePill from '../common/StatePill';

const ApprovalStatePill = ({ state, label = STATE_LABELS[state] }) => (
  <StatePill label={label} {...APPROVAL_STATE_STYLES[state]} />
);

export default ApprovalStatePill;
