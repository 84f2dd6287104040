import { useMemberOptions } from '../../hooks/useMemberOptions';
import SelectField from './SelectField';

/** One active member for whom `isEligible(member)` holds. The value is their id. */
const MemberSelectField = ({ isEligible, ...props }) => (
  <SelectField
    icon="account-outline"
    placeholder="Choose a person"
    options={useMemberOptions(isEligible)}
    {...props}
  />
);

export default MemberSelectField;
