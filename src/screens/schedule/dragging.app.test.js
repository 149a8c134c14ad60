// The phone's own gestures on the schedule, against the real server.
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Dimensions, Linking, View} from 'react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {newMember} from '../../../testing/api';
import {newCrew, THIS_MORNING} from '../../../testing/crew';
import {
  fire,
  openAppAs,
  phoneRig,
  press,
  see,
} from '../../../testing/jest/phoneApp';

const rig = phoneRig({startAt: THIS_MORNING});

// Jest lays nothing out, so the grid is given a place: three columns of 100, scrolled to 8 AM.
const GRID = {x: 8, y: 240, width: 344, height: 450};
const HOUR = 64;
const COLUMNS = {ann: 102, bob: 202, olive: 302};
const at = (person, hour) => ({
  absoluteX: COLUMNS[person],
  absoluteY: GRID.y + (hour - 8) * HOUR,
});

const openDay = async addMore => {
  Dimensions.set({window: {width: 360, height: 760, scale: 2, fontScale: 1}});
  View.prototype.measure.mockImplementation(function (answer) {
    if (this.props.testID === 'time grid') {
      answer(0, 0, GRID.width, GRID.height, GRID.x, GRID.y);
    }
  });
  const crew = await newCrew(rig.site);
  await crew.book('Gas line', crew.ann, '09:00');
  await crew.book('Sump pump', crew.bob, '12:00', {minutes: 120});
  await addMore?.(crew);
  await openAppAs(crew.owner);
  await press('Schedule', 'tab');
  await fire(await screen.findByTestId('calendar'), 'layout', {
    nativeEvent: {layout: GRID},
  });
  await fire(await screen.findByTestId('now line'), 'scroll', {
    nativeEvent: {contentOffset: {y: 8 * HOUR}},
  });
  return (place, title = 'Gas line') => act(() => crew.serverHas(title, place));
};

const holdVisit = async point => {
  const gesture = createGestureController('grid drag');
  const visit = within(screen.getByTestId('time grid')).getByLabelText(
    /^Gas line, /,
  );
  await act(async () => gesture.begin(point));
  await fire(visit, 'pressIn', {
    nativeEvent: {pageX: point.absoluteX, pageY: point.absoluteY},
  });
  await act(async () => gesture.activate(point));
  return (step, to = point) => act(async () => gesture[step](to));
};

test('a visit is resized, dragged to someone else over a named overlap, and put back', async () => {
  const serverHas = await openDay();
  const resizing = await holdVisit(at('ann', 9.9));
  await resizing('update', at('ann', 10.4));
  await resizing('end');
  await serverHas('Ann 03-03 09:00-10:30');

  const moving = await holdVisit(at('ann', 9.5));
  await moving('update', at('bob', 11.8));
  await see('Overlaps Sump pump, 12:00 – 2:00 PM');
  await moving('end');
  await serverHas('Bob 03-03 11:15-12:45');
  await press('Undo');
  await serverHas('Ann 03-03 09:00-10:30');
});

test('an interrupted drag changes nothing, a still hold opens the menu, and a swipe turns the day', async () => {
  await openDay();
  const interrupted = await holdVisit(at('ann', 9.5));
  await interrupted('update', at('olive', 11));
  await interrupted('cancel');
  expect(screen.queryByTestId('landing')).toBeNull();

  await (
    await holdVisit(at('ann', 9.5))
  )('end');
  await see('Tue, Mar 3, 9:00 – 10:00 AM · Ann Lee');
  await press('Close');

  const swipe = createGestureController('grid swipe');
  for (const step of ['begin', 'activate', 'end']) {
    await act(async () => swipe[step]({translationX: -120, velocityX: 0}));
  }
  await see('Wed, Mar 4 · 0 visits');
});

test('a job is pulled from the tray with no hold, although the hold fails first', async () => {
  const serverHas = await openDay(({lead}) => lead('Slow drain'));
  await press('To book 1');
  const [hold, pull] = ['tray drag', 'tray pull'].map(name =>
    createGestureController(name),
  );
  const start = {absoluteX: 100, absoluteY: 720};
  await act(async () => [hold, pull].forEach(each => each.begin(start)));
  await fire(await screen.findByLabelText(/^To book: Slow drain/), 'pressIn', {
    nativeEvent: {pageX: start.absoluteX, pageY: start.absoluteY},
  });
  await act(async () => {
    hold.fail(start);
    pull.activate(start);
    pull.update(at('bob', 10.3));
    pull.end(at('bob', 10.3));
  });
  await serverHas('Bob 03-03 10:15-11:15', 'Slow drain');
});

test('another day opens on the people who have work, whichever page was showing', async () => {
  await openDay(async ({owner, ann, book}) => {
    await newMember(rig.site, owner, 'technician');
    await book('Boiler', ann, '10:00', {day: '2026-03-04'});
  });
  await press('1 more person, 0 visits');
  await screen.findByLabelText('1 more person, 1 visit');
  await press('Wed 4 March, 1 visit');
  await within(screen.getByTestId('time grid')).findByLabelText(/^Boiler, /);
});

test('after a day is moved, its call stays until it is ticked, and Text has the words', async () => {
  const serverHas = await openDay();
  await press('Schedule options');
  await press('Move this day');
  await press('Move');
  await see('Customers to call');
  await press('Text Dana Ruiz');
  expect(decodeURIComponent(Linking.openURL.mock.lastCall[0])).toMatch(
    /^sms:\+12125550142[&?]body=Hello, .* now Wed, Mar 4, 9:00 - 10:00 AM/,
  );
  await press('Finish later');
  await see('1 customer to tell of a move');
  await press('Calls');
  fireEvent.press(await screen.findByRole('checkbox'));
  await see('Done');
  await press('Done');
  expect(screen.queryByText(/to tell of a move/)).toBeNull();
  await serverHas('Ann 03-04 09:00-10:00');
});
