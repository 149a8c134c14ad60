// The month's running profit up to today, then dashed, where it is heading.
import {memo, useDeferredValue, useId, useMemo, useState} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from 'react-native-svg';
import isSame from 'fast-deep-equal';
import {monthAround} from '~domain/financials/periods';
import {seriesOf} from '~domain/financials/report';
import {ZERO} from '~domain/money/money';
import {useLook} from '~theme';
import {selectProjection} from '../figures/projection';
import {useFigureContext, useSummary} from '../figures/useFigures';

const HEIGHT = 64;
const INSET = 5;

const Fade = memo(({id, color}) => (
  <Defs>
    <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
      <Stop offset={0} stopColor={color} stopOpacity={0.3} />
      <Stop offset={1} stopColor={color} stopOpacity={0.04} />
    </LinearGradient>
  </Defs>
));

const Plot = memo(({series, today, width}) => {
  const {colors} = useLook();
  const fade = useId();
  const elapsed = Number(today.slice(8));
  const valuesOf = field =>
    series.map((point, at) => [at + 1, Number(point[field])]);
  const past = [[0, 0], ...valuesOf('profit').slice(0, elapsed)];
  const ahead = [
    past.at(-1),
    ...valuesOf('projectedProfit').slice(Math.min(elapsed, series.length - 1)),
  ];

  const amounts = [...past, ...ahead].map(([, amount]) => amount);
  const [least, most] = [Math.min(...amounts), Math.max(...amounts)];
  const x = day => INSET + (day / series.length) * (width - 2 * INSET);
  const y = amount =>
    INSET + ((most - amount) / (most - least || 1)) * (HEIGHT - 2 * INSET);
  const drawn = points =>
    points.map(([day, amount]) => `${x(day)},${y(amount)}`).join(' ');
  const dot = ([day, amount], fill) => (
    <Circle cx={x(day)} cy={y(amount)} r={4} fill={fill} />
  );

  return (
    <Svg width={width} height={HEIGHT} fill="none" strokeLinejoin="round">
      <Fade id={fade} color={colors.accent} />
      <Polygon
        points={drawn([...past, ...ahead, [series.length, 0]])}
        fill={`url(#${fade})`}
      />
      <Line x1={0} x2={width} y1={y(0)} y2={y(0)} stroke={colors.border} />
      <Polyline
        points={drawn(ahead)}
        stroke={colors.marker}
        strokeWidth={2}
        strokeDasharray={[5, 4]}
      />
      <Polyline
        points={drawn(past)}
        stroke={colors.primary}
        strokeWidth={2.5}
      />
      {dot(past.at(-1), colors.primary)}
      {dot(ahead.at(-1), colors.marker)}
    </Svg>
  );
}, isSame);

// All that the line is drawn from. Most saves change none of it.
const amountsOf = (tables, context) =>
  Object.fromEntries(
    Object.entries(selectProjection(tables, context).termRows).map(
      ([term, rows]) => [
        term,
        rows
          .filter(({amount}) => amount !== ZERO)
          .map(({day, amount}) => ({day, amount})),
      ],
    ),
  );

const Trend = ({width}) => {
  const context = useFigureContext();
  const {today} = context;
  // A save shows first, and the line follows.
  const termRows = useDeferredValue(useSummary(amountsOf, context));
  const series = useMemo(
    () => seriesOf(termRows, monthAround(today)),
    [termRows, today],
  );
  return <Plot series={series} today={today} width={width} />;
};

export const ProfitTrend = () => {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={FRAME}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && <Trend width={width} />}
    </View>
  );
};

const FRAME = {height: HEIGHT, pointerEvents: 'none'};
