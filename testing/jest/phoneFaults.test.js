import {Pressable, Text, View} from 'react-native';
import {render} from '@testing-library/react-native';
import {phoneFaults} from './phoneFaults';

const FOR_BROWSERS = {
  position: 'sticky',
  width: '2rem',
  height: NaN,
  whiteSpace: 'nowrap',
  backgroundColor: 'muted',
};
const SOUND = {width: '50%', marginLeft: 'auto', color: '#10375C', gap: 4};

test('what only a browser accepts is named, and nothing else', () => {
  const {toJSON} = render(
    <Pressable aria-label="Row">
      <View style={FOR_BROWSERS}>{0}</View>
      <Pressable aria-label="Call" aria-selected="yes" />
      <Text style={SOUND}>Fine</Text>
    </Pressable>,
  );
  expect(phoneFaults(toJSON())).toEqual([
    'View: the style position: sticky',
    'View: the style width: 2rem',
    'View: the style height: NaN',
    'View: the style whiteSpace: nowrap',
    'View: the style backgroundColor: muted',
    '"0" is outside <Text>',
    'Call: selected is "yes"',
    'VoiceOver cannot reach Call in Row',
  ]);
});
