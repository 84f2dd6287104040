import { View } from 'react-native';
import { REPORT_TYPE_OPTIONS } from '../../../constants/reportTypes';
import AppText from '../../common/AppText';
import ChipRow from '../../common/ChipRow';
import CountBadge from '../../common/CountBadge';
import Touchable from '../../common/Touchable';

const BOX_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'received', label: 'Received' },
  { value: 'written', label: 'Written by me' },
  { value: 'drafts', label: 'Drafts' },
];

const ReportListTabs = ({ filter: { values, changeValues }, unreadCounts = {} }) => (
  <View className="border-b border-line bg-card dark:border-line-dark dark:bg-card-dark">
    <View className="w-full max-w-3xl gap-1 self-center pb-1">
      <View role="tablist" className="flex-row px-4">
        {REPORT_TYPE_OPTIONS.map(({ value: type, label }) => (
          <TypeTab
            key={type}
            label={label}
            unreadCount={unreadCounts[type]}
            isSelected={values.type === type}
            onPress={() => changeValues({ type, formId: null })}
          />
        ))}
      </View>
      <ChipRow
        label="Whose reports"
        options={BOX_OPTIONS}
        value={values.box}
        onChange={(box) => changeValues({ box })}
      />
    </View>
  </View>
);

const TypeTab = ({ label, unreadCount, isSelected, onPress }) => (
  <Touchable
    role="tab"
    aria-selected={isSelected}
    aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
    onPress={onPress}
    className={`min-h-11 flex-1 flex-row items-center justify-center gap-2 border-b-2 ${isSelected ? 'border-action dark:border-action-dark' : 'border-line dark:border-line-dark'}`}
  >
    <AppText variant="strong" tone={isSelected ? 'action' : 'secondary'} className="shrink">
      {label}
    </AppText>
    <CountBadge count={unreadCount} tone="action" />
  </Touchable>
);

export default ReportListTabs;
