import ApprovalTemplateList from '../../components/approvals/ApprovalTemplateList';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import { openScreen } from '../../services/navigation';

const openEditor = (template) => openScreen('ApprovalTemplateEditor', { template });

const ApprovalTemplatesScreen = () => (
  <Screen
    title="Approval templates"
    actions={<IconButton variant="primary" icon="plus" label="New template" onPress={openEditor} />}
  >
    <ApprovalTemplateList onSelect={openEditor} />
  </Screen>
);

export default ApprovalTemplatesScreen;
