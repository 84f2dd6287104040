import { formatNumber } from '@intray/rules/numbers.js';
import { formatShortDate } from '@intray/rules/reports/layout.js';
import { listPeriodDates } from '@intray/rules/reports/periods.js';
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { usePalette } from '../../../theme/usePalette';

const CHART_HEIGHT = 220;
const MAGNITUDES = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** A bar for each day of `period`. `rows` are `{key, sum}`, where `key` is the date. */
const DailyTotalsChart = ({ field, period, rows }) => {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const sumsByDate = new Map(rows.map(({ key, sum }) => [key, sum]));
  const data = listPeriodDates(period).map((date) => ({ date, sum: sumsByDate.get(date) ?? 0 }));
  const theme = {
    background: palette.card,
    plotBackground: palette.card,
    grid: palette.line,
    axis: palette.line,
    text: palette.label,
    mutedText: palette.secondary,
    series: [palette.brand],
    typography: { fontFamily: 'System', axisLabelSize: 12 },
  };

  return (
    <View
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 ? (
        <BarChart
          accessibilityLabel={`${field.label} by day. The figures are listed below.`}
          data={data}
          xKey="date"
          yKey="sum"
          width={width}
          height={CHART_HEIGHT}
          theme={theme}
          legend={false}
          formatXLabel={formatShortDate}
          formatYLabel={formatAxisNumber}
        />
      ) : null}
    </View>
  );
};

// Hermes on iOS has no compact notation in Intl.NumberFormat.
function formatAxisNumber(value) {
  const magnitude = MAGNITUDES.find(({ size }) => Math.abs(value) >= size);
  return magnitude ? formatNumber(value / magnitude.size) + magnitude.suffix : formatNumber(value);
}

export default DailyTotalsChart;
