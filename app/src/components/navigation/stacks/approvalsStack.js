import ApprovalComposeScreen from '../../../screens/approvals/ApprovalComposeScreen';
import ApprovalScreen from '../../../screens/approvals/ApprovalScreen';
import ApprovalsScreen from '../../../screens/approvals/ApprovalsScreen';
import ApprovalTemplateEditorScreen from '../../../screens/approvals/ApprovalTemplateEditorScreen';
import ApprovalTemplatePickerScreen from '../../../screens/approvals/ApprovalTemplatePickerScreen';
import ApprovalTemplatesScreen from '../../../screens/approvals/ApprovalTemplatesScreen';

export const approvalsStack = {
  tabScreens: { Approvals: ApprovalsScreen },
  screens: {
    Approval: ApprovalScreen,
    ApprovalTemplatePicker: ApprovalTemplatePickerScreen,
    ApprovalCompose: ApprovalComposeScreen,
    ApprovalTemplates: ApprovalTemplatesScreen,
    ApprovalTemplateEditor: ApprovalTemplateEditorScreen,
  },
};
