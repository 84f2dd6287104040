import { projectMembersSchema } from '@intray/rules/projects/schemas.js';
import { addProjectMembers } from '../../store/projectStore';
import MemberListSheet from '../common/MemberListSheet';

const AddProjectMembersSheet = ({ project, onClose }) => (
  <MemberListSheet
    title="Add members"
    schema={projectMembersSchema}
    field={{
      name: 'memberIds',
      label: 'Members',
      hint: 'They see all tasks and earlier comments',
      isEligible: (member) => !project.memberIds.includes(member.id),
    }}
    submitLabel="Add to project"
    onSubmit={(memberIds) => addProjectMembers(project.id, memberIds)}
    onClose={onClose}
  />
);

export default AddProjectMembersSheet;
