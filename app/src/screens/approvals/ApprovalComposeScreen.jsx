import { getTemplateDefinition, resolveLine } from '@intray/rules/approvals/definitions.js';
import { submissionSchema } from '@intray/rules/approvals/schemas.js';
import { createFormValuesSchema } from '@intray/rules/formFields.js';
import { yup } from '@intray/rules/schemas.js';
import { useState } from 'react';
import ApprovalLineField from '../../components/approvals/ApprovalLineField';
import AppButton from '../../components/common/AppButton';
import DiscardDraftButton from '../../components/common/DiscardDraftButton';
import FooterBar from '../../components/common/FooterBar';
import NoticeStrip from '../../components/common/NoticeStrip';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import AttachmentField from '../../components/fields/AttachmentField';
import FormFieldInputs from '../../components/forms/FormFieldInputs';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useCachedData } from '../../hooks/useCachedData';
import { useDraft } from '../../hooks/useDraft';
import { useMountEffect } from '../../hooks/useMountEffect';
import { goBackIfFocused } from '../../services/navigation';
import { showToast, showWarningToast } from '../../services/toasts';
import { approvalDrafts, submitApproval } from '../../store/approvalStore';
import { approvalTemplateStore } from '../../store/approvalTemplateStore';
import { getDirectory } from '../../store/directoryStore';
import { useCurrentMember } from '../../store/sessionStore';

/** Without the `source` param, it continues the draft `id`. See `approvalDrafts` for `source`. */
const ApprovalComposeScreen = ({ navigation, route }) => {
  const { id, sendNow } = route.params;
  const author = useCurrentMember();
  const [initialValues] = useState(() => getInitialValues(route.params));
  const { returnReason } = initialValues.source;
  const { definition, isTemplateDeleted } = useDefinition(initialValues.source, author);
  const form = useAppForm(createComposerSchema(definition), initialValues);
  const { submitDraft, discardDraft } = useDraft(approvalDrafts, id, form);

  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    const { isSent } = await submitDraft(() => submitApproval(id, values));
    if (isSent) {
      if (navigation.isFocused()) navigation.popTo('Approval', { id });
      showToast('Submitted for approval');
    } else {
      goBackIfFocused(navigation);
      showWarningToast('Connection required. The document waits in Drafted.');
    }
  });
  useMountEffect(() => sendNow && submit());

  return (
    <Screen
      title={definition.templateName}
      actions={<DiscardDraftButton onDiscard={discardDraft} />}
    >
      <ScrollBody>
        {returnReason ? <NoticeStrip icon="undo-variant" {...returnReason} /> : null}
        {isTemplateDeleted ? (
          <NoticeStrip
            title="This template was deleted"
            message="Copy what you need into a new document."
          />
        ) : null}
        <FormFieldInputs control={form.control} fields={definition.fields} />
        <AttachmentField control={form.control} />
        <ApprovalLineField
          control={form.control}
          name="line"
          label="Approval line"
          hint={definition.lineEditable ? 'Approvers decide in this order' : 'Set by the template'}
          definition={definition}
          authorId={author.id}
        />
      </ScrollBody>
      <FooterBar>
        <AppButton
          label="Submit"
          disabled={isTemplateDeleted}
          isLoading={isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      </FooterBar>
    </Screen>
  );
};

function getInitialValues({ id, source, values = {}, attachments = [] }) {
  const draftValues = approvalDrafts.getDraft(id)?.values;
  if (!source) return draftValues;
  return { values, attachments, line: source.definition.defaultLine, ...draftValues, source };
}

// Until its first submission gives it a version, a document follows changes to its template.
function useDefinition({ definition, version }, author) {
  const { data: templates } = useCachedData(approvalTemplateStore);
  if (version || !templates) return { definition };
  const template = templates.find(({ id }) => id === definition.templateId);
  if (!template) return { definition, isTemplateDeleted: true };
  return { definition: getTemplateDefinition(template, author.id) };
}

function createComposerSchema(definition) {
  const isActive = (memberId) => getDirectory().getMember(memberId).active;
  return yup.object({
    values: createFormValuesSchema(definition.fields),
    line: submissionSchema.fields.line.transform((ids) => resolveLine(definition, ids, isActive)),
  });
}

export default ApprovalComposeScreen;
