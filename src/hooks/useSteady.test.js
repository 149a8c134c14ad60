import {Text} from 'react-native';
import {render, screen} from '@testing-library/react-native';
import {steadyFrame} from './useSteady';

test('a frame shows new slots without being drawn again, unless one comes or goes', () => {
  const draw = jest.fn(({note, children}) => (
    <Text>
      {children}
      {note ? <Text>: {note}</Text> : ' alone'}
    </Text>
  ));
  const Frame = steadyFrame(props => draw(props), ['note']);

  render(<Frame note="owes $5">Ada</Frame>);
  screen.rerender(<Frame note="owes $9">Ben</Frame>);
  expect(screen.getByText('Ben: owes $9')).toBeTruthy();
  expect(draw).toHaveBeenCalledTimes(1);

  screen.rerender(<Frame note="">Cal</Frame>);
  expect(screen.getByText('Cal alone')).toBeTruthy();
});
