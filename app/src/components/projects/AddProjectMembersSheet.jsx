import { projectMembersSchema } from '@intray/rules/projects/schemas.js';
import { useAppForm } from '../../hooks/useAppForm';
import { addProjectMembers } from '../../store/projectStore';
import FormSheet from '../common/FormSheet';
import RecipientField from '../fields/RecipientField';

const AddProjectMembersSheet = ({ project, onClose }) => {
  const form = useAppForm(projectMembersSchema, { memberIds: [] });
  return (
    <FormSheet
      title="Add members"
      form={form}
      submitLabel="Add to project"
      onSubmit={({ memberIds }) => addProjectMembers(project.id, memberIds)}
      onClose={onClose}
    >
      <RecipientField
        control={form.control}
        name="memberIds"
        label="Members"
        hint="They see all tasks and earlier comments"
        isEligible={(member) => !project.memberIds.includes(member.id)}
      />
    </FormSheet>
  );
};

export default AddProjectMembersSheet;
