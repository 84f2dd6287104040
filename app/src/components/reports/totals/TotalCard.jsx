import { formatFormValue } from '@intray/rules/formFields.js';
import { countPeriodDays } from '@intray/rules/reports/periods.js';
import { formatCount } from '@intray/rules/text.js';
import { View } from 'react-native';
import { formatPeriod } from '../../../utils/reportFormat';
import AppText from '../../common/AppText';
import Gradient from '../../common/Gradient';
import Icon from '../../common/Icon';

const TotalCard = ({ totals: { fields, total, authors, previous }, fieldIndex, period }) => {
  const field = fields[fieldIndex];
  const sum = total.sums[fieldIndex];
  const previousIndex = previous.fields.findIndex(
    ({ key, unit }) => key === field.key && unit === field.unit,
  );
  const trend = describeTrend(sum, previous.total.sums[previousIndex], period);
  return (
    <View className="overflow-hidden rounded-2xl">
      <Gradient className="gap-1 p-5">
        <AppText variant="overline" tone="inverse">
          {field.label}
        </AppText>
        <AppText variant="figure" tone="inverse">
          {formatFormValue(field, sum)}
        </AppText>
        {trend ? (
          <View className="flex-row items-center gap-1.5">
            <Icon name={trend.icon} size={18} tone="inverse" />
            <AppText variant="label" tone="inverse" className="flex-1">
              {trend.text}
            </AppText>
          </View>
        ) : null}
        <AppText variant="meta" tone="inverse">
          {formatPeriod(period)}
        </AppText>
        <AppText variant="meta" tone="inverse">
          {formatCount(total.reportCount, 'report')} from{' '}
          {formatCount(authors.length, 'person', 'people')}
        </AppText>
      </Gradient>
    </View>
  );
};

function describeTrend(sum, previousSum = 0, period) {
  if (previousSum <= 0) return null;
  const percent = Math.round((100 * (sum - previousSum)) / previousSum);
  const baseline = `the ${formatCount(countPeriodDays(period), 'day')} before`;
  if (percent === 0) return { icon: 'trending-neutral', text: `Level with ${baseline}` };
  return percent > 0
    ? { icon: 'trending-up', text: `${percent}% more than ${baseline}` }
    : { icon: 'trending-down', text: `${-percent}% less than ${baseline}` };
}

export default TotalCard;
