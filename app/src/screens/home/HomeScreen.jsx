import { View } from 'react-native';
import CountCard from '../../components/common/CountCard';
import MenuButton from '../../components/common/MenuButton';
import RefreshFailureStrip from '../../components/common/RefreshFailureStrip';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import UnsentDrafts from '../../components/common/UnsentDrafts';
import GreetingCard from '../../components/home/GreetingCard';
import ModuleGrid from '../../components/home/ModuleGrid';
import CredentialResetNotice from '../../components/more/CredentialResetNotice';
import DailyReportPrompt from '../../components/reports/DailyReportPrompt';
import { MODULES } from '../../constants/modules';
import { useCachedData } from '../../hooks/useCachedData';
import { openScreen, openTabScreen } from '../../services/navigation';
import { homeStore } from '../../store/homeStore';

const COUNT_CARDS = [
  { ...MODULES.approval, label: 'To approve', countKey: 'pendingApprovals', screen: 'Approvals' },
  { ...MODULES.mail, label: 'Unread mail', countKey: 'unreadMail', screen: 'Mailbox' },
  { ...MODULES.note, label: 'Unread notes', countKey: 'unreadNotes', screen: 'Notes' },
  { ...MODULES.project, label: 'Tasks due today', countKey: 'tasksDueToday', screen: 'Projects' },
];

const WRITE_ACTIONS = [
  { ...MODULES.report, label: 'Daily report', screen: 'ReportCompose', params: { type: 'daily' } },
  { ...MODULES.mail, label: 'Mail', screen: 'MailCompose' },
  { ...MODULES.note, label: 'Note', screen: 'NoteCompose' },
  { ...MODULES.approval, label: 'Approval document', screen: 'ApprovalTemplatePicker' },
].map((action) => ({ ...action, onPress: () => openScreen(action.screen, action.params) }));

const HomeScreen = () => {
  const home = useCachedData(homeStore);
  const summary = home.data ?? {};
  return (
    <Screen
      title="Home"
      actions={<MenuButton variant="primary" icon="pencil" label="Write" actions={WRITE_ACTIONS} />}
    >
      <RefreshFailureStrip source={{ ...home, data: summary }} />
      <ScrollBody onRefresh={home.refresh}>
        <GreetingCard />
        <CredentialResetNotice />
        <UnsentDrafts />
        <DailyReportPrompt />
        <View className="flex-row flex-wrap gap-3">
          {COUNT_CARDS.map(({ countKey, screen, ...card }) => (
            <CountCard
              key={countKey}
              count={summary[countKey]}
              onPress={() => openTabScreen(screen)}
              {...card}
            />
          ))}
        </View>
        <ModuleGrid summary={summary} />
      </ScrollBody>
    </Screen>
  );
};

export default HomeScreen;
