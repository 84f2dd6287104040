import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../common/AppText';
import IconButton from '../../common/IconButton';
import { listMarkActions, listRemovalActions } from '../mailActions';

/** Replaces the screen's header, at the same height, while `rows` are selected. */
const SelectionHeader = ({ rows, onAction, onSelectAll, onClear }) => {
  const actions = [...listMarkActions(rows), ...listRemovalActions(rows).reverse()];
  return (
    <View
      className="border-b border-line bg-card dark:border-line-dark dark:bg-card-dark"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <View className="min-h-[60px] flex-row items-center px-2">
        <IconButton variant="plain" icon="close" label="Clear selection" onPress={onClear} />
        <AppText
          variant="heading"
          tone="action"
          role="heading"
          aria-live="polite"
          aria-label={`${rows.length} selected`}
          numberOfLines={1}
          className="flex-1 pl-1"
        >
          {rows.length}
        </AppText>
        <IconButton
          variant="plain"
          icon="checkbox-multiple-marked-outline"
          label="Select all"
          onPress={onSelectAll}
        />
        {actions.map((action) => (
          <IconButton
            key={action.label}
            variant="plain"
            icon={action.icon}
            label={action.label}
            onPress={() => onAction(action, rows)}
          />
        ))}
      </View>
    </View>
  );
};

export default SelectionHeader;
