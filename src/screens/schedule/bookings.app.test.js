// A series on the phone, against the real server.
import {act, screen} from '@testing-library/react-native';
import {newCrew, THIS_MORNING} from '../../../testing/crew';
import {
  fill,
  fire,
  openAppAs,
  phoneRig,
  press,
  see,
} from '../../../testing/jest/phoneApp';

const rig = phoneRig({startAt: THIS_MORNING});

test('a visit is made monthly by its weekday, and the series is handed over', async () => {
  const {owner, ann, book, serverHas} = await newCrew(rig.site);
  await book('Pool', ann, '10:00');
  const seriesIs = name =>
    act(() =>
      serverHas(
        'Pool',
        ...['03-03', '04-07'].map(day => `${name} ${day} 10:00-11:00`),
      ),
    );
  await openAppAs(owner);
  await press('Schedule', 'tab');
  await fire(await screen.findByTestId('calendar'), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 344, height: 450}},
  });
  await press('List', 'radio');

  await press(/^Change visit: Pool/);
  await press(/^Edit visit/);
  await press('Monthly', 'radio');
  await press('The first Tuesday', 'radio');
  await fill('Number of times', '2');
  await see('Tue, Apr 7, 10:00 – 11:00 AM');
  await press('Save');
  await seriesIs('Ann');

  await press(/^Change visit: Pool/);
  await press('Hand to someone else');
  await press(/Bob/, 'radio');
  await press('This and the following', 'radio');
  await press('Hand over');
  await seriesIs('Bob');
});

test('time off with nobody chosen does not close the business', async () => {
  const {owner} = await newCrew(rig.site);
  await openAppAs(owner);
  await press('Schedule', 'tab');
  await press('Schedule options');
  await press(/^Time off/);
  await press('Add time off');
  await press('Save');
  await see('Choose who is off.');
});
