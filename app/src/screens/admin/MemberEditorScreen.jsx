import { newMemberSchema } from '@intray/rules/org/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import FirstPasswordField from '../../components/admin/FirstPasswordField';
import Card from '../../components/common/Card';
import FormScreen from '../../components/common/FormScreen';
import AddressField from '../../components/fields/AddressField';
import ChoiceField from '../../components/fields/ChoiceField';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import { ROLE_LABELS } from '../../constants/roles';
import { useAppForm } from '../../hooks/useAppForm';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { showToast } from '../../services/toasts';
import { createMember, updateMember } from '../../store/adminStore';
import { useCompany } from '../../store/sessionStore';
import { pickChangedValues } from '../../utils/changedValues';

const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));
const BLANK_MEMBER = {
  name: '',
  title: '',
  phone: '',
  unitId: null,
  role: 'employee',
  userId: '',
  email: '',
  recoveryEmail: '',
  password: '',
};

/** Edits `params.member`, or adds a member. */
const MemberEditorScreen = ({ route }) => {
  const { member } = route.params;
  const { domains } = useCompany();
  const unitOptions = useUnitOptions();
  const [newId] = useState(randomUUID);
  const form = useAppForm(newMemberSchema, member ?? BLANK_MEMBER);
  const { control } = form;

  async function saveMember(values) {
    if (member) await updateMember(member.id, pickChangedValues(values, member));
    else await createMember({ ...values, id: newId });
    showToast(`${values.name} ${member ? 'saved' : 'added'}`);
  }

  return (
    <FormScreen
      title={member ? 'Edit member' : 'New member'}
      form={form}
      submitLabel={member ? 'Save' : 'Add member'}
      onSubmit={saveMember}
    >
      <Card title="Profile">
        <TextField
          control={control}
          name="name"
          label="Name"
          icon="account-outline"
          autoCapitalize="words"
          autoCorrect={false}
          isRequired
        />
        <AddressField
          control={control}
          name="email"
          label="Work address"
          placeholder={`name@${domains[0]}`}
          isRequired
        />
        <TextField control={control} name="title" label="Title" icon="briefcase-outline" />
        <SelectField
          control={control}
          name="unitId"
          label="Unit"
          icon="sitemap-outline"
          placeholder="No unit"
          options={unitOptions}
          isClearable
        />
        <TextField
          control={control}
          name="phone"
          label="Phone"
          icon="phone-outline"
          inputMode="tel"
        />
      </Card>
      <Card title="Account">
        <TextField
          control={control}
          name="userId"
          label="User ID"
          icon="badge-account-outline"
          hint="What they sign in with"
          autoCapitalize="none"
          autoCorrect={false}
          isRequired
        />
        <ChoiceField control={control} name="role" label="Role" options={ROLE_OPTIONS} />
        <AddressField
          control={control}
          name="recoveryEmail"
          label="Recovery address"
          icon="email-lock-outline"
          hint={
            member
              ? 'A change is logged, signs them out and is shown to them'
              : 'A personal mailbox. It gets a code for choosing a password.'
          }
        />
        {member ? null : (
          <FirstPasswordField
            control={control}
            hint="Instead of a code, for someone without another mailbox. They must change it when they sign in."
          />
        )}
      </Card>
    </FormScreen>
  );
};

export default MemberEditorScreen;
