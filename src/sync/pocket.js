// What a phone does with no screen showing: it sends, pulls and tops up its reminders.
// Nothing here waits on a timer, since Android stops them in the background.
import {planReminders} from '~domain/schedule/reminders';
import {askForSendingWake, onLeaving, onWake} from '~native/background';
import {reminders} from '~native/reminders';
import {selectWrites} from '~redux/outbox';
import {preferenceSet, selectPreference} from '~redux/preferences';
import {
  REMINDER_LEAD,
  REMINDERS_HELD,
  REMINDERS_ON,
} from '~utils/reminderChoices';
import {selectUnsentUploads} from './files/uploadList';
import {queueOf} from './queue';
import {openThisDevice} from './thisDevice';

const unsentOn = ({store}) =>
  queueOf(selectWrites(store.getState())).waiting.length +
  selectUnsentUploads(store.getState()).filter(({failure}) => !failure).length;

const remindersOn = ({store, view, now}) => {
  const state = store.getState();
  const choice = ([name, usual]) => selectPreference(state, name) ?? usual;
  const {loaded, tables} = view.get();
  if (!choice(REMINDERS_ON)) {
    return [];
  }
  // Until the records are here, those that are set are the best there is.
  return (
    loaded &&
    planReminders({
      visits: tables.visits.by('assigneeId', state.account.memberId),
      jobs: tables.jobs,
      leadMinutes: choice(REMINDER_LEAD),
      held: choice(REMINDERS_HELD),
      now: now(),
      timeZone: tables.business.all[0].timeZone,
    })
  );
};

const noteHeld = ({commit}, plan) =>
  commit(({account: {memberId}}) =>
    memberId
      ? preferenceSet({
          memberId,
          name: REMINDERS_HELD[0],
          value: plan.map(({id}) => id),
        })
      : [],
  );

const catchUp = async (device, signal) => {
  let held;
  const topUpReminders = async () => {
    const plan = remindersOn(device);
    if (plan && JSON.stringify(plan) !== held) {
      held = JSON.stringify(plan);
      // A reminder that cannot be set must not hold up the sending.
      await reminders
        .hold(plan, device.now)
        .then(() => noteHeld(device, plan))
        .catch(() => {});
    }
  };
  // Reminders never wait for the network, which may take all the time there is.
  const pull = async () => {
    await device.refresh();
    await device.settled();
    await topUpReminders();
  };

  await topUpReminders();
  await pull();
  // A pull also cuts every backoff short, so each round tries again what failed.
  let left = Infinity;
  while (!signal.aborted && left && unsentOn(device) < left) {
    left = unsentOn(device);
    await device.session?.whenIdle();
    await pull();
  }
};

const withDevice = async work => {
  const device = await openThisDevice();
  try {
    return await work(device);
  } finally {
    await device.close();
  }
};

const whenAborted = signal =>
  new Promise(resolve =>
    signal.aborted ? resolve() : signal.addEventListener('abort', resolve),
  );

export const workFromPocket = () => {
  onWake(signal =>
    withDevice(async device => {
      const before = unsentOn(device);
      await Promise.race([catchUp(device, signal), whenAborted(signal)]);
      return {before, after: unsentOn(device)};
    }),
  );
  onLeaving(() =>
    withDevice(device => unsentOn(device) && askForSendingWake())
      // The screens have told of storage that cannot be opened.
      .catch(() => {}),
  );
};
