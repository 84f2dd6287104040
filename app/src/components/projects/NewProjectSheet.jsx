import { newProjectSchema } from '@intray/rules/projects/schemas.js';
import { randomUUID } from 'expo-crypto';
import { MODULES } from '../../constants/modules';
import { useAppForm } from '../../hooks/useAppForm';
import { openScreen } from '../../services/navigation';
import { createProject } from '../../store/projectStore';
import { useCurrentMember } from '../../store/sessionStore';
import FormSheet from '../common/FormSheet';
import RecipientField from '../fields/RecipientField';
import TextField from '../fields/TextField';

const NewProjectSheet = ({ onClose }) => {
  const currentMember = useCurrentMember();
  const form = useAppForm(newProjectSchema, { id: randomUUID(), name: '', memberIds: [] });

  async function saveProject(values) {
    const { id } = await createProject(values);
    openScreen('Project', { id });
  }

  return (
    <FormSheet
      title="New project"
      form={form}
      submitLabel="Create project"
      onSubmit={saveProject}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        icon={MODULES.project.icon}
        isRequired
        autoFocus
      />
      <RecipientField
        control={form.control}
        name="memberIds"
        label="Members"
        hint="Only you and these members see the project"
        isEligible={(member) => member.id !== currentMember.id}
      />
    </FormSheet>
  );
};

export default NewProjectSheet;
