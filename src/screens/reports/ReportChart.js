// The figures as running totals over the period.
import {lazy, memo, Suspense, useState} from 'react';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import ChartLine from 'lucide-react-native/icons/chart-line';
import {
  BlankState,
  LoadingState,
  Row,
  SectionBoundary,
  Text,
  TitledCard,
} from '~components/kit';
import {ZERO} from '~domain/money/money';
import {useMoney} from '~hooks/useMoney';
import {useLook} from '~theme';
import {chartPointsOf, hasEnded} from './asShown';

const ChartLines = lazy(() => import('./ChartLines'));

const HEIGHT = 220;

// Each has its own stroke, so that colour is not the only signal.
const ACTUAL_LINES = [
  ['revenue', 'Revenue', 'success', 1.5],
  ['expenses', 'Expenses', 'danger', 2, [2, 4]],
  ['labor', 'Labor cost', 'muted', 1.5, [9, 4, 1, 4]],
  ['profit', 'Profit', 'primary', 3.5],
];
const ALL_LINES = [
  ...ACTUAL_LINES,
  ['projectedProfit', 'Projected profit', 'marker', 2.5, [7, 6]],
];

export const ReportChart = memo(({report, today}) => {
  const {colors} = useLook();
  const money = useMoney();
  const [width, setWidth] = useState(0);
  const lines = (hasEnded(report, today) ? ACTUAL_LINES : ALL_LINES).map(
    ([yKey, label, color, strokeWidth, strokeDasharray]) => ({
      yKey,
      label,
      color: colors[color],
      strokeWidth,
      strokeDasharray,
    }),
  );
  const ends = lines.map(({yKey, label}) => `${label} ${money(report[yKey])}`);
  const title = `Running totals, ${report.currency}`;

  if (
    report.series.every(point => lines.every(({yKey}) => point[yKey] === ZERO))
  ) {
    return (
      <TitledCard title={title}>
        <BlankState
          icon={ChartLine}
          title="Nothing in this period"
          message="Record a payment, an expense or some time, or choose another period."
        />
      </TitledCard>
    );
  }
  return (
    <TitledCard title={title}>
      <View
        style={PLOT}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <SectionBoundary name="The chart">
          <Suspense fallback={<LoadingState />}>
            {width > 0 && (
              <ChartLines
                {...{report, lines, width}}
                points={chartPointsOf(report, today)}
                height={HEIGHT}
                accessibilityLabel={`Line chart, ending at ${ends.join(', ')}`}
              />
            )}
          </Suspense>
        </SectionBoundary>
      </View>
      <Row wrap gap={12} style={LEGEND}>
        {lines.map(({yKey, label, color, ...stroke}) => (
          <Row key={yKey} gap={6}>
            <Svg width={22} height={6} aria-hidden>
              <Line x1={0} x2={22} y1={3} y2={3} stroke={color} {...stroke} />
            </Svg>
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
      </Row>
    </TitledCard>
  );
});

const PLOT = {minHeight: HEIGHT};
const LEGEND = {rowGap: 4};
