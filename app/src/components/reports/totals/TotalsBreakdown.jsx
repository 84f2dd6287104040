import { formatFormValue } from '@intray/rules/formFields.js';
import { formatCount } from '@intray/rules/text.js';
import { View } from 'react-native';
import AppText from '../../common/AppText';
import ProgressBar from '../../common/ProgressBar';
import CollapsedRowGroup from '../CollapsedRowGroup';

/** `rows` are `{key, label, sum, reportCount}`. Each bar is relative to the largest sum. */
const TotalsBreakdown = ({ title, field, rows }) => {
  const largestSize = Math.max(...rows.map(({ sum }) => Math.abs(sum)));

  const renderRow = ({ key, label, sum, reportCount }) => (
    <View key={key} className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="label" className="shrink">
            {label}
          </AppText>
          <AppText variant="meta">{formatCount(reportCount, 'report')}</AppText>
        </View>
        <AppText variant="strong" className="max-w-[55%] text-right">
          {formatFormValue(field, sum)}
        </AppText>
      </View>
      <ProgressBar
        label={label}
        percent={largestSize > 0 ? (100 * Math.abs(sum)) / largestSize : 0}
        tone={sum < 0 ? 'danger' : 'brand'}
      />
    </View>
  );

  return (
    <CollapsedRowGroup title={title} items={rows} collapsedCount={12} renderItem={renderRow} />
  );
};

export default TotalsBreakdown;
