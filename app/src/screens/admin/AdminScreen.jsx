import { formatCount } from '@intray/rules/text.js';
import HeroScreen from '../../components/common/HeroScreen';
import IconTile from '../../components/common/IconTile';
import IdentityCard from '../../components/common/IdentityCard';
import RowGroup from '../../components/common/RowGroup';
import ScreenLinkRow from '../../components/common/ScreenLinkRow';
import { useDirectory } from '../../store/directoryStore';
import { useCompany } from '../../store/sessionStore';

const AdminScreen = ({ navigation }) => {
  const company = useCompany();
  const { activeMembers, units } = useDirectory();
  return (
    <HeroScreen title="Admin" subtitle="Set Intray up for your company" onBack={navigation.goBack}>
      <IdentityCard
        name={company.name}
        details={[`Company code: ${company.code}`, company.domains.join(', ')]}
        leading={<IconTile icon="domain" tone="brand" size="round" isSolid />}
      />
      <RowGroup title="People">
        <ScreenLinkRow
          screen="AdminMembers"
          title="Members"
          subtitle={formatCount(activeMembers.length, 'active member')}
          icon="account-multiple-outline"
        />
        <ScreenLinkRow
          screen="AdminUnits"
          title="Units"
          subtitle={formatCount(units.length, 'unit')}
          icon="sitemap-outline"
          tone="brand"
        />
        <ScreenLinkRow
          screen="MemberImport"
          title="Import members"
          subtitle="From an Excel or CSV file"
          icon="table-arrow-up"
          tone="good"
        />
      </RowGroup>
      <RowGroup title="Forms">
        <ScreenLinkRow
          screen="ReportForms"
          title="Report forms"
          subtitle="What each team reports, and when"
          icon="file-chart-outline"
          tone="brand"
        />
        <ScreenLinkRow
          screen="ApprovalTemplates"
          title="Approval templates"
          subtitle="Fields and approval lines"
          icon="file-sign"
          tone="warning"
        />
      </RowGroup>
      <RowGroup title="Company">
        <ScreenLinkRow
          screen="CompanySettings"
          title="Company settings"
          subtitle="Outside mail, time zone, working days and holidays"
          icon="cog-outline"
        />
        <ScreenLinkRow
          screen="SharedAddresses"
          title="Shared addresses"
          subtitle="One address that reaches several people"
          icon="at"
          tone="brand"
        />
        <ScreenLinkRow
          screen="TestMail"
          title="Test mail"
          subtitle="Check that mail gets out"
          icon="email-check-outline"
          tone="good"
        />
        <ScreenLinkRow
          screen="AuditLog"
          title="Audit log"
          subtitle="Who changed what, and when"
          icon="history"
          tone="secondary"
        />
      </RowGroup>
    </HeroScreen>
  );
};

export default AdminScreen;
