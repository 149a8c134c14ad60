import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState, Platform} from 'react-native';
import {catchReminderTaps, reminders} from '~native/reminders';
import {newJob, newMember, newOwner} from '../../../testing/api';
import {freshNotificationCentre} from '../../../testing/jest/notificationCentre';
import {
  closeApp,
  openApp,
  openAppAs,
  phoneRig,
  press,
  see,
  signInAs,
} from '../../../testing/jest/phoneApp';

// The phone's own clock is far from the server's throughout.
const NOW = '2026-03-09T12:00:00.000Z';
const rig = phoneRig({startAt: NOW});

let centre;
beforeEach(() => {
  centre = freshNotificationCentre();
});

const twoHoursOn = day => ({
  startAt: `2026-03-${day}T13:00:00.000Z`,
  endAt: `2026-03-${day}T15:00:00.000Z`,
});

const newCrew = async () => {
  const owner = await newOwner(rig.site);
  const technician = await newMember(rig.site, owner, 'technician');
  const job = await newJob(owner, {
    description: 'Bring a dolly',
    assigneeIds: [technician.member.id],
  });
  const book = day =>
    owner.post('/visits', {
      jobId: job.id,
      assigneeId: technician.member.id,
      ...twoHoursOn(day),
    });
  return {owner, technician, job, book};
};

const expectPending = (...ids) =>
  waitFor(() => expect(centre.pending().map(({id}) => id)).toEqual(ids));

const due = (visit, dayAndTime) => `${visit.id}@2026-03-${dayAndTime}:00.000Z`;

// This comes first, because the app asks what launched it only once.
test('a tap opens the job: at launch, with the app open, and with it closed', async () => {
  const {technician, job} = await newCrew();
  const notification = {data: {jobId: job.id}};
  catchReminderTaps();
  // iOS reports it a second after the code has loaded, and gives no initial notification.
  await Platform.select({
    ios: () => centre.tap(notifee.onForegroundEvent, notification),
    android: () =>
      notifee.getInitialNotification.mockResolvedValue({notification}),
  })();
  openApp();
  await signInAs(technician);
  await see('Bring a dolly');

  await press('Back');
  expect(screen.queryByText('Bring a dolly')).toBeNull();
  await act(() => centre.tap(notifee.onForegroundEvent, notification));
  await see('Bring a dolly');

  await closeApp();
  await centre.tap(notifee.onBackgroundEvent, notification);
  openApp();
  await see('Bring a dolly');
  expect(notifee.getInitialNotification).toHaveBeenCalledTimes(
    Platform.select({ios: 0, android: 1}),
  );
});

test('reminders are offered at the first visit, and follow every change', async () => {
  const {owner, technician, job, book} = await newCrew();
  await openAppAs(technician);
  expect(screen.queryByText('Remind me')).toBeNull();
  const visit = await book(11);
  await see('Remind you before your visits?');
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  await press('Remind me');
  await expectPending(due(visit, '11T12:30'));
  expect(centre.pending()[0]).toMatchObject({
    title: 'Water heater swap',
    body: 'Wed, Mar 11, 9:00 – 11:00 AM · 12 Alder Ct',
    data: {jobId: job.id},
  });

  notifee.getDisplayedNotifications.mockResolvedValue(centre.pending());
  await owner.patch(`/visits/${visit.id}`, twoHoursOn(12));
  await expectPending(due(visit, '12T12:30'));
  expect(notifee.cancelDisplayedNotifications).toHaveBeenLastCalledWith([
    due(visit, '11T12:30'),
  ]);
  await press('Profile', 'tab');
  await press('2 hours', 'radio');
  await expectPending(due(visit, '12T11:00'));

  const second = await book(13);
  await owner.patch(`/visits/${visit.id}`, {assigneeId: owner.member.id});
  await expectPending(due(second, '13T11:00'));
  await owner.patch(`/jobs/${job.id}`, {address: '9 Elm St'});
  await waitFor(() => expect(centre.pending()[0].body).toMatch(/9 Elm St$/));
  await owner.patch(`/jobs/${job.id}`, {status: 'cancelled'});
  await expectPending();
});

test('none are set while access is denied; once set they outlive the app, but not a sign-out', async () => {
  const {technician, book} = await newCrew();
  centre.answer = AuthorizationStatus.DENIED;
  AppState.addEventListener.mockClear();
  await openAppAs(technician);
  const visit = await book(11);
  await press('Remind me');
  await press('Profile', 'tab');
  await see(/Notifications are off for this app/);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();

  centre.status = AuthorizationStatus.AUTHORIZED;
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, heard]) =>
      heard('active'),
    ),
  );
  await expectPending(due(visit, '11T12:30'));

  await closeApp();
  openApp();
  await press('Profile', 'tab');
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
  await press('Sign out');
  await expectPending();
});

test('an alarm goes by the corrected clock, is plain text, and is set without the alarm permission', async () => {
  const reminder = {jobId: 'job', title: '<b>x</b> & co', body: 'Today'};
  centre.status = AuthorizationStatus.AUTHORIZED;
  centre.alarm = AndroidNotificationSetting.DISABLED;
  const before = Date.now();
  await reminders.hold(
    [
      {...reminder, id: 'passed', at: '2026-03-09T11:50:00.000Z'},
      {...reminder, id: 'coming', at: '2026-03-09T13:00:00.000Z'},
    ],
    () => NOW,
  );
  expect(centre.pending()).toMatchObject([
    Platform.select({
      ios: {id: 'coming', title: '<b>x</b> & co'},
      android: {
        id: 'coming',
        title: '&lt;b>x&lt;/b> &amp; co',
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        android: {pressAction: {launchActivity: 'default'}},
      },
    }),
  ]);
  const setAt = centre.pending()[0].timestamp - 3600000;
  expect(setAt).toBeGreaterThanOrEqual(before);
  expect(setAt).toBeLessThanOrEqual(Date.now());
});
