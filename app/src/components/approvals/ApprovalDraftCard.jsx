import { openScreen } from '../../services/navigation';
import { approvalDrafts } from '../../store/approvalStore';
import { useCurrentMember } from '../../store/sessionStore';
import ApprovalCard from './ApprovalCard';

/** A draft on this device. */
const ApprovalDraftCard = ({ draft: { id, values, updatedAt, isUnsent } }) => {
  const { id: authorId } = useCurrentMember();
  return (
    <ApprovalCard
      item={{ title: approvalDrafts.getTitle(values), state: 'draft', authorId, updatedAt }}
      isUnsent={isUnsent}
      onPress={() => openScreen('ApprovalCompose', { id })}
    />
  );
};

export default ApprovalDraftCard;
