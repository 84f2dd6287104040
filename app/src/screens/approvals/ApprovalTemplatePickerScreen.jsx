import { getTemplateDefinition } from '@intray/rules/approvals/definitions.js';
import { randomUUID } from 'expo-crypto';
import ApprovalTemplateList from '../../components/approvals/ApprovalTemplateList';
import Screen from '../../components/common/Screen';
import { useCurrentMember } from '../../store/sessionStore';

const ApprovalTemplatePickerScreen = ({ navigation }) => {
  const author = useCurrentMember();

  function openComposer(template) {
    const source = { definition: getTemplateDefinition(template, author.id) };
    navigation.replace('ApprovalCompose', { id: randomUUID(), source });
  }

  return (
    <Screen title="Choose a template">
      <ApprovalTemplateList onSelect={openComposer} />
    </Screen>
  );
};

export default ApprovalTemplatePickerScreen;
