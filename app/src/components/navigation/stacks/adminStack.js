import AdminMemberScreen from '../../../screens/admin/AdminMemberScreen';
import AdminMembersScreen from '../../../screens/admin/AdminMembersScreen';
import AdminScreen from '../../../screens/admin/AdminScreen';
import AdminUnitsScreen from '../../../screens/admin/AdminUnitsScreen';
import AuditLogScreen from '../../../screens/admin/AuditLogScreen';
import CompanySettingsScreen from '../../../screens/admin/CompanySettingsScreen';
import MemberEditorScreen from '../../../screens/admin/MemberEditorScreen';
import MemberImportScreen from '../../../screens/admin/MemberImportScreen';
import SharedAddressesScreen from '../../../screens/admin/SharedAddressesScreen';
import TestMailScreen from '../../../screens/admin/TestMailScreen';

export const adminStack = {
  screens: {
    Admin: AdminScreen,
    AdminMembers: AdminMembersScreen,
    AdminMember: AdminMemberScreen,
    MemberEditor: MemberEditorScreen,
    MemberImport: MemberImportScreen,
    AdminUnits: AdminUnitsScreen,
    CompanySettings: CompanySettingsScreen,
    SharedAddresses: SharedAddressesScreen,
    TestMail: TestMailScreen,
    AuditLog: AuditLogScreen,
  },
};
