import { View } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { useDirectory } from '../../../store/directoryStore';
import { shareReportExport } from '../../../store/reports/reportStore';
import { formatPlainDate } from '../../../utils/format';
import AppButton from '../../common/AppButton';
import Card from '../../common/Card';
import ChipRow from '../../common/ChipRow';
import EmptyNotice from '../../common/EmptyNotice';
import DailyTotalsChart from './DailyTotalsChart';
import TotalCard from './TotalCard';
import TotalsBreakdown from './TotalsBreakdown';

const TotalsResult = ({ totals, query, fieldIndex, onSelectField }) => {
  const { getMember } = useDirectory();
  const [exportReports, isExporting] = useAction(() => shareReportExport(query));
  const field = totals.fields[fieldIndex];
  if (totals.total.reportCount === 0 || !field) {
    return (
      <EmptyNotice
        icon="chart-bar"
        title="No reports in this period"
        message="Totals count the reports that you wrote or received. Choose another period or form."
      />
    );
  }

  const toRow = (key, label, { reportCount, sums }) => ({
    key,
    label,
    reportCount,
    sum: sums[fieldIndex],
  });
  const dayRows = totals.days.map((day) => toRow(day.date, formatPlainDate(day.date), day));
  const authorRows = totals.authors
    .map((author) => toRow(author.authorId, getMember(author.authorId).name, author))
    .sort((first, second) => second.sum - first.sum);

  return (
    <>
      <TotalCard totals={totals} fieldIndex={fieldIndex} period={query} />
      <Card isPadded={false} className="py-2">
        <ChipRow
          label="Field"
          options={totals.fields.map(({ label }, index) => ({ value: index, label }))}
          value={fieldIndex}
          onChange={onSelectField}
        />
        <View className="px-2">
          <DailyTotalsChart field={field} period={query} rows={dayRows} />
        </View>
      </Card>
      <TotalsBreakdown title="By person" field={field} rows={authorRows} />
      <TotalsBreakdown title="By day" field={field} rows={[...dayRows].reverse()} />
      <AppButton
        variant="outline"
        icon="file-table-outline"
        label="Export these reports to Excel"
        isLoading={isExporting}
        onPress={exportReports}
      />
    </>
  );
};

export default TotalsResult;
