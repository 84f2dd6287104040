import { createExcerpt } from '@intray/rules/text.js';
import { View } from 'react-native';
import { REPORT_TYPES } from '../../../constants/reportTypes';
import { usePagedList } from '../../../hooks/usePagedList';
import { openScreen } from '../../../services/navigation';
import { useIsOnline } from '../../../store/connectionStore';
import { reportDraftListStore, useReportDrafts } from '../../../store/reports/reportDraftStore';
import { formatInstant } from '../../../utils/format';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import IconTile from '../../common/IconTile';
import PagedList from '../../common/PagedList';
import StatePill from '../../common/StatePill';

const DraftReportList = ({ type, onCompose }) => {
  const serverList = usePagedList(reportDraftListStore);
  const isOnline = useIsOnline();
  // Online, the server's list decides for a synced draft: another device may have filed it.
  const localDrafts = useReportDrafts()
    .filter((draft) => !draft.isSynced || !isOnline)
    .map(({ values, ...draft }) => ({ ...values, ...draft, excerpt: createExcerpt(values.body) }));
  const isLocal = ({ id }) => localDrafts.some((draft) => draft.id === id);
  const items = [...localDrafts, ...serverList.items.filter((draft) => !isLocal(draft))].filter(
    (draft) => !type || draft.type === type,
  );

  return (
    <PagedList
      list={{ ...serverList, items }}
      header={<View className="h-3" />}
      renderItem={(draft) => <DraftCard draft={draft} />}
      empty={{
        icon: 'file-edit-outline',
        title: type ? `No ${type} drafts` : 'No drafts',
        message: 'A report that you start is saved here, for all your devices.',
        action: { label: 'Write one', icon: 'pencil', onPress: onCompose },
      }}
    />
  );
};

const DraftCard = ({ draft }) => (
  <Card
    onPress={() => openScreen('ReportCompose', { id: draft.id })}
    className="mx-4 mb-3 flex-row items-start"
  >
    <IconTile icon={REPORT_TYPES[draft.type].icon} tone={REPORT_TYPES[draft.type].tone} />
    <View className="flex-1 gap-0.5">
      <AppText variant="rowTitle" numberOfLines={2}>
        {draft.title || 'No title'}
      </AppText>
      {draft.excerpt ? <AppText numberOfLines={2}>{draft.excerpt}</AppText> : null}
      <AppText variant="meta">
        {draft.reportId ? 'Edit of a filed report · ' : ''}
        {formatInstant(draft.updatedAt)}
      </AppText>
    </View>
    {draft.isUnsent ? <StatePill label="Not sent" tone="warning" /> : null}
  </Card>
);

export default DraftReportList;
