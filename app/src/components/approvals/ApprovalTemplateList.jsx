import { MODULES } from '../../constants/modules';
import { useCachedData } from '../../hooks/useCachedData';
import { openScreen } from '../../services/navigation';
import { approvalTemplateStore } from '../../store/approvalTemplateStore';
import { useDirectory } from '../../store/directoryStore';
import { useCurrentMember } from '../../store/sessionStore';
import EmptyNotice from '../common/EmptyNotice';
import ListRow from '../common/ListRow';
import Loaded from '../common/Loaded';
import RowGroup from '../common/RowGroup';
import ScrollBody from '../common/ScrollBody';

const CREATE_ACTION = {
  label: 'Create a template',
  icon: 'plus',
  onPress: () => openScreen('ApprovalTemplateEditor'),
};

const ApprovalTemplateList = ({ onSelect }) => {
  const source = useCachedData(approvalTemplateStore);
  const { getMember } = useDirectory();
  const describeLine = ({ defaultLine }) =>
    defaultLine.map((id) => getMember(id).name).join(' → ') || 'The author chooses the approvers';

  return (
    <Loaded source={source}>
      {(templates) =>
        templates.length === 0 ? (
          <NoTemplatesNotice />
        ) : (
          <ScrollBody onRefresh={source.refresh}>
            <RowGroup>
              {templates.map((template) => (
                <ListRow
                  key={template.id}
                  icon={MODULES.approval.icon}
                  tone="brand"
                  title={template.name}
                  subtitle={describeLine(template)}
                  onPress={() => onSelect(template)}
                />
              ))}
            </RowGroup>
          </ScrollBody>
        )
      }
    </Loaded>
  );
};

const NoTemplatesNotice = () => {
  const isAdmin = useCurrentMember().role === 'admin';
  return (
    <EmptyNotice
      icon={MODULES.approval.icon}
      title="No templates yet"
      message={
        isAdmin
          ? 'A template sets the fields and approvers of a document, such as a leave request.'
          : 'Ask an administrator to add one, such as a leave request.'
      }
      action={isAdmin ? CREATE_ACTION : undefined}
    />
  );
};

export default ApprovalTemplateList;
