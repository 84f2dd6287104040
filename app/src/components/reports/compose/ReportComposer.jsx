import { REPORT_TYPE_NAMES } from '@intray/rules/reports/layout.js';
import { useWatch } from 'react-hook-form';
import { useReportComposer } from '../../../hooks/reports/useReportComposer';
import { useMountEffect } from '../../../hooks/useMountEffect';
import { discardReportDraft } from '../../../store/reports/reportDraftStore';
import { useCurrentMember } from '../../../store/sessionStore';
import AppButton from '../../common/AppButton';
import Card from '../../common/Card';
import DiscardDraftButton from '../../common/DiscardDraftButton';
import FooterBar from '../../common/FooterBar';
import NoticeStrip from '../../common/NoticeStrip';
import Screen from '../../common/Screen';
import ScrollBody from '../../common/ScrollBody';
import AttachmentField from '../../fields/AttachmentField';
import RecipientField from '../../fields/RecipientField';
import SwitchField from '../../fields/SwitchField';
import TextField from '../../fields/TextField';
import FormFieldInputs from '../../forms/FormFieldInputs';
import AlreadyFiledNotice from './AlreadyFiledNotice';
import OutsideCopyFields from './OutsideCopyFields';
import ReportSetupFields from './ReportSetupFields';

const ReportComposer = ({ initialState, sendNow }) => {
  const draftId = initialState.id;
  const { form, submit, isSubmitting, hasConflict, forkDraft } = useReportComposer(initialState);
  const { control } = form;
  const [type, reportForm, reportId] = useWatch({ control, name: ['type', 'form', 'reportId'] });
  const author = useCurrentMember();
  useMountEffect(() => sendNow && submit());

  return (
    <Screen
      title={reportId ? 'Edit report' : REPORT_TYPE_NAMES[type]}
      subtitle="Saved as you type"
      actions={<DiscardDraftButton onDiscard={() => discardReportDraft(draftId)} />}
    >
      <ScrollBody>
        {hasConflict ? (
          <NoticeStrip
            message="This draft was also changed on another device."
            actions={[{ label: 'Keep both', onPress: forkDraft }]}
          />
        ) : null}
        <AlreadyFiledNotice control={control} draftId={draftId} />
        <ReportSetupFields form={form} draftId={draftId} />
        {reportForm?.fields.length > 0 ? (
          <Card>
            <FormFieldInputs control={control} fields={reportForm.fields} />
          </Card>
        ) : null}
        <TextField
          control={control}
          name="body"
          label="Body"
          size={reportForm ? 'paragraph' : 'page'}
          placeholder="What happened, and what comes next?"
        />
        <AttachmentField control={control} />
        <RecipientField
          control={control}
          name="internalRecipientIds"
          label={reportId ? 'More readers' : 'Readers'}
          hint={reportId && 'Its present readers are told of the edit.'}
          isEligible={(member) => member.id !== author.id}
        />
        <Card>
          <SwitchField
            control={control}
            name="needsAnswer"
            icon="comment-question-outline"
            tone="danger"
            label="I need an answer"
            description="Stays on top until a reader comments"
          />
          <OutsideCopyFields form={form} />
        </Card>
      </ScrollBody>
      <FooterBar>
        <AppButton
          icon="send"
          label={reportId ? 'Save changes' : 'File report'}
          isLoading={isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      </FooterBar>
    </Screen>
  );
};

export default ReportComposer;
