import { View } from 'react-native';
import ApprovalCard from '../../components/approvals/ApprovalCard';
import ApprovalDraftCard from '../../components/approvals/ApprovalDraftCard';
import ChipRow from '../../components/common/ChipRow';
import IconButton from '../../components/common/IconButton';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import { MODULES } from '../../constants/modules';
import { useCachedData } from '../../hooks/useCachedData';
import { usePagedList } from '../../hooks/usePagedList';
import { useDrafts } from '../../services/drafts/draftStore';
import { openLink, openScreen } from '../../services/navigation';
import { approvalDrafts, approvalListStore } from '../../store/approvalStore';
import { approvalTemplateStore } from '../../store/approvalTemplateStore';

const FILTERS = [
  {
    value: 'toApprove',
    label: 'To approve',
    empty: {
      title: 'Nothing to approve',
      message: 'Documents and mail that need your decision show up here.',
    },
  },
  {
    value: 'drafted',
    label: 'Drafted',
    empty: {
      title: 'No drafts',
      message: 'Unfinished, withdrawn and returned documents wait for you here.',
    },
  },
  {
    value: 'inProgress',
    label: 'In progress',
    empty: {
      title: 'Nothing in progress',
      message: 'Documents that wait for a colleague’s decision show up here.',
    },
  },
  {
    value: 'completed',
    label: 'Completed',
    empty: { title: 'Nothing completed yet', message: 'Approved documents are kept here.' },
  },
  {
    value: 'rejected',
    label: 'Rejected',
    empty: { title: 'Nothing rejected', message: 'Rejected documents are kept here.' },
  },
];

const openTemplatePicker = () => openScreen('ApprovalTemplatePicker');

const ApprovalsScreen = ({ navigation, route }) => {
  const filter = route.params?.filter ?? 'toApprove';
  const list = usePagedList(approvalListStore, { filter });
  const drafts = useDrafts((draft) => filter === 'drafted' && draft.kind === approvalDrafts.kind);
  // Caches the templates, so that a document can be started offline later.
  useCachedData(approvalTemplateStore);

  // A draft on this device replaces the document that it edits.
  const items = [
    ...drafts.map((draft) => ({ id: draft.id, draft })),
    ...list.items.filter((item) => !drafts.some((draft) => draft.id === item.id)),
  ];

  return (
    <Screen
      title="Approvals"
      actions={
        <IconButton variant="primary" icon="plus" label="New" onPress={openTemplatePicker} />
      }
    >
      <PagedList
        list={{ ...list, items }}
        header={
          <View className="py-2">
            <ChipRow
              label="Filter"
              options={FILTERS}
              value={filter}
              onChange={(value) => navigation.setParams({ filter: value })}
            />
          </View>
        }
        renderItem={renderItem}
        empty={{
          ...FILTERS.find(({ value }) => value === filter).empty,
          icon: MODULES.approval.icon,
          action: { label: 'New document', icon: 'plus', onPress: openTemplatePicker },
        }}
      />
    </Screen>
  );
};

const renderItem = (item) =>
  item.draft ? (
    <ApprovalDraftCard draft={item.draft} />
  ) : (
    <ApprovalCard item={item} onPress={() => openLink({ type: item.type, id: item.id })} />
  );

export default ApprovalsScreen;
