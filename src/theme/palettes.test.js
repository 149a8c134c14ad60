import {dayPalette, nightPalette} from './palettes';

// Relative luminance and contrast as WCAG 2 defines them.
const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const part = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const contrast = pair => {
  const levels = pair.map(hex => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
};

const INKS = [
  'text',
  'muted',
  'primary',
  'danger',
  'success',
  'warning',
  'info',
];
const GROUNDS = ['page', 'card', 'tile', 'band', 'mint'];

const textPairs = ({colors, tones, people}) => [
  ...INKS.flatMap(ink => GROUNDS.map(ground => [colors[ink], colors[ground]])),
  [colors.onPrimary, colors.primary],
  [colors.onAccent, colors.accent],
  [colors.onDanger, colors.danger],
  [colors.onHeader, colors.header],
  [colors.onHeaderMuted, colors.header],
  [colors.onViewer, colors.viewer],
  ...[...Object.values(tones), ...people].flatMap(({text, tint}) => [
    [text, tint],
    [colors.text, tint],
  ]),
  ...people.map(({solid}) => [colors.onPerson, solid]),
];

test('black on white measures 21', () => {
  expect(contrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
});

test.each([
  ['light', dayPalette],
  ['dark', nightPalette],
])('every %s text pair has a contrast of 4.5', (_, palette) => {
  expect(textPairs(palette).filter(pair => !(contrast(pair) >= 4.5))).toEqual(
    [],
  );
});

test('light and dark name the same colours', () => {
  expect(Object.keys(nightPalette.colors)).toEqual(
    Object.keys(dayPalette.colors),
  );
});
