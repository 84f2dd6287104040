import MemberAccessActions from '../../components/admin/MemberAccessActions';
import SignInStateNotice from '../../components/admin/SignInStateNotice';
import DetailRow from '../../components/common/DetailRow';
import IconButton from '../../components/common/IconButton';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import AccountDetails from '../../components/more/AccountDetails';
import { useCachedData } from '../../hooks/useCachedData';
import { openScreen } from '../../services/navigation';
import { memberAccountStore } from '../../store/adminStore';

const AdminMemberScreen = ({ route }) => {
  const source = useCachedData(memberAccountStore, { id: route.params.id });
  const openEditor = () => openScreen('MemberEditor', { member: source.data });
  return (
    <Screen
      title="Member"
      actions={
        source.data ? (
          <IconButton icon="pencil-outline" label="Edit member" onPress={openEditor} />
        ) : null
      }
    >
      <Loaded source={source}>
        {(member) => (
          <ScrollBody onRefresh={source.refresh}>
            <SignInStateNotice member={member} />
            <AccountDetails member={member}>
              <DetailRow label="Recovery address" value={member.recoveryEmail ?? 'None'} />
              <DetailRow label="Phone" value={member.phone || 'None'} />
            </AccountDetails>
            <MemberAccessActions member={member} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
};

export default AdminMemberScreen;
