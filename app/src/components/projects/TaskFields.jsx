import { MAX_TITLE_LENGTH } from '@intray/rules/limits.js';
import { TASK_STATUS_OPTIONS } from '../../constants/taskStatuses';
import ChoiceField from '../fields/ChoiceField';
import DateTimeField from '../fields/DateTimeField';
import MemberSelectField from '../fields/MemberSelectField';
import TextField from '../fields/TextField';

const TaskFields = ({ control, assigneeIds, autoFocus }) => (
  <>
    <TextField
      control={control}
      name="title"
      label="Title"
      isRequired
      multiline
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      maxLength={MAX_TITLE_LENGTH}
      autoFocus={autoFocus}
    />
    <ChoiceField control={control} name="status" label="Status" options={TASK_STATUS_OPTIONS} />
    <MemberSelectField
      control={control}
      name="assigneeId"
      label="Assignee"
      isClearable
      isEligible={(member) => assigneeIds.includes(member.id)}
    />
    <DateTimeField control={control} name="dueDate" label="Due date" isClearable />
  </>
);

export default TaskFields;
