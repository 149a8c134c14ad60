// The only use of chart-kit, so that it loads when a report is first opened.
import {LineChart} from 'react-native-chart-kit/v2';
import {formatDay} from '~domain/calendar/calendar';
import {useLook} from '~theme';

const SCALES = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
];

const shortNumber = value => {
  const [size, suffix] = SCALES.find(([least]) => Math.abs(value) >= least) ?? [
    1,
    '',
  ];
  return `${Number((value / size).toFixed(2))}${suffix}`;
};

const ChartLines = ({report, points, lines, ...frame}) => {
  const {colors, fonts} = useLook();
  const inOneYear = report.from.slice(0, 4) === report.to.slice(0, 4);
  return (
    <LineChart
      {...frame}
      data={points}
      xKey="date"
      series={lines}
      curve="linear"
      legend={false}
      showDots={points.length === 1}
      connectNulls={false}
      showHorizontalGridLines
      labelStrategy="skip"
      labelMinGap={20}
      formatXLabel={day => formatDay(day, inOneYear ? 'MMM D' : 'MMM D, YYYY')}
      formatYLabel={shortNumber}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.border,
        axis: colors.outline,
        text: colors.text,
        mutedText: colors.muted,
        typography: {fontFamily: fonts.regular, axisLabelSize: 12},
      }}
    />
  );
};

export default ChartLines;
