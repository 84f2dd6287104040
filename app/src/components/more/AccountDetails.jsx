import { ROLE_LABELS } from '../../constants/roles';
import { useDirectory } from '../../store/directoryStore';
import { useCompany } from '../../store/sessionStore';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import IdentityCard from '../common/IdentityCard';

/** The fields of `member` that administrators manage, followed by `children`. */
const AccountDetails = ({ member, children }) => {
  const { describeMember } = useDirectory();
  const company = useCompany();
  return (
    <>
      <IdentityCard name={member.name} details={[describeMember(member)]} />
      <Card>
        <DetailRow label="Company code" value={company.code} />
        <DetailRow label="User ID" value={member.userId} />
        <DetailRow label="Role" value={ROLE_LABELS[member.role]} />
        <DetailRow label="Mail" value={member.email} />
        {children}
      </Card>
    </>
  );
};

export default AccountDetails;
