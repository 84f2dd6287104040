import StatePill from '../../common/StatePill';
import { describeMailState } from './mailStates';

const MailStatePill = ({ mail }) => <StatePill {...describeMailState(mail)} />;

export default MailStatePill;
