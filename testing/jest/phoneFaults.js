// What a browser draws without complaint, and a phone rejects, ignores or hides.
import {processColor, StyleSheet} from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports
import KNOWN_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const HOLDS_TEXT = ['Text', 'TextInput'];
const LENGTH =
  /^(margin|padding|inset)|^((min|max)?(width|height)|top|right|bottom|left|flexBasis)$|(gap|radius)$/i;
const NUMBER =
  /^(border\w*Width|fontSize|lineHeight|letterSpacing|opacity|zIndex|flex(Grow|Shrink)?)$/;
const KEYWORDS = {
  position: ['absolute', 'relative', 'static'],
  display: ['flex', 'none', 'contents'],
  overflow: ['visible', 'hidden', 'scroll'],
};
// Android's native half throws when one of these is merely truthy.
const FLAGS = [
  'accessible',
  'accessibilityElementsHidden',
  'aria-hidden',
  'autoFocus',
  'editable',
  'focusable',
  'horizontal',
  'multiline',
  'scrollEnabled',
  'secureTextEntry',
  'selectable',
];

const isSet = ([, value]) => value !== undefined && value !== null;

const isValidStyle = ([name, value]) => {
  if (LENGTH.test(name)) {
    return Number.isFinite(value) || /^(auto|-?[\d.]+%)$/.test(value);
  }
  if (NUMBER.test(name)) {
    return Number.isFinite(value);
  }
  if (/color$/i.test(name)) {
    return processColor(value) !== undefined;
  }
  return KEYWORDS[name]?.includes(value) ?? name in KNOWN_STYLES;
};

const isControl = ({type, props}) =>
  type === 'TextInput' || (props.accessible && !!props.onClick);

const ownFaults = ({props}) => [
  ...Object.entries(StyleSheet.flatten(props.style) ?? {})
    .filter(style => isSet(style) && !isValidStyle(style))
    .map(([name, value]) => `the style ${name}: ${value}`),
  ...[
    ...FLAGS.map(name => [name, props[name]]),
    ...Object.entries(props.accessibilityState ?? {}),
  ]
    .filter(flag => isSet(flag) && typeof flag[1] !== 'boolean')
    .map(([name, value]) => `${name} is ${JSON.stringify(value)}`),
];

const labelOf = ({type, props}) =>
  props.accessibilityLabel ?? props['aria-label'] ?? type;

const faultsUnder = (node, ancestors) => {
  const inside = ancestors.findLast(({props}) => props.accessible);
  const inText = HOLDS_TEXT.includes(ancestors.at(-1)?.type);
  if (typeof node === 'string') {
    return inText ? [] : [`"${node}" is outside <Text>`];
  }
  return [
    ...ownFaults(node).map(fault => `${labelOf(node)}: ${fault}`),
    ...(inside && isControl(node)
      ? [`VoiceOver cannot reach ${labelOf(node)} in ${labelOf(inside)}`]
      : []),
    ...(node.children ?? []).flatMap(child =>
      faultsUnder(child, [...ancestors, node]),
    ),
  ];
};

// `tree` is the screen's `toJSON()`.
export const phoneFaults = tree => [
  ...new Set([tree].flat().flatMap(node => faultsUnder(node, []))),
];
