// Every screen opens from its link, as iOS and as Android, with nothing that a phone would refuse.
import {format} from 'node:util';
import {Dimensions, Linking} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {navigationRef} from '~routes/navigation';
import {THIS_MORNING} from '../testing/crew';
import {fillBusiness} from '../testing/everyScreen';
import {
  openApp,
  openAppAs,
  phoneRig,
  press,
  see,
  signInAs,
  upToDate,
} from '../testing/jest/phoneApp';
import {phoneFaults} from '../testing/jest/phoneFaults';

const PHONE = {width: 360, height: 740, scale: 2, fontScale: 1};
const TABLET = {...PHONE, width: 1180, height: 820};
const LAYOUT = {x: 0, y: 0, width: 360, height: 600};
const VISITOR_LINKS = [
  'sign-up',
  'forgot',
  'delete-account',
  'confirm?token=dead',
  'reset?token=dead',
  'invite?token=dead',
];

const rig = phoneRig({startAt: THIS_MORNING});
let business, faults;

// Each fault is named once, with the screen that first had it.
const note = fault =>
  (faults[fault] ??= navigationRef.current?.getCurrentRoute()?.name ?? 'App');

beforeAll(async () => {
  business = await fillBusiness(rig.site);
});

beforeEach(() => {
  faults = {};
  Dimensions.set({window: PHONE});
  // React logs an error that a boundary has caught, too.
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => note(format(...parts)));
  }
});

afterEach(() =>
  [console.error, console.warn].forEach(spy => spy.mockRestore()),
);

// Grids and charts draw nothing until they know their size.
const measured = new WeakSet();
const layOut = async () => {
  const views = screen.UNSAFE_root.findAll(
    view => view.type === 'View' && view.props.onLayout && !measured.has(view),
  );
  if (views.length) {
    await act(async () =>
      views.forEach(view => {
        measured.add(view);
        view.props.onLayout({persist: () => {}, nativeEvent: {layout: LAYOUT}});
      }),
    );
    await layOut();
  }
};

const inspect = async () => {
  await layOut();
  phoneFaults(screen.toJSON()).forEach(note);
};

const follow = async link => {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  const before = navigationRef.getRootState();
  await act(async () => listener({url: `fieldservice://${link}`}));
  expect(navigationRef.getRootState()).not.toEqual(before);
  expect(navigationRef.getCurrentRoute().name).not.toBe('UnknownLink');
  await inspect();
};

const followEach = async links => {
  for (const link of links) {
    await follow(link);
    if (navigationRef.getRootState().index) {
      await act(async () => navigationRef.goBack());
    }
  }
};

test("an owner's screens on a phone", async () => {
  await openAppAs(business.owner);
  await followEach(business.links.map(({link}) => link));
  expect(faults).toEqual({});
});

test("a technician's working screens on a tablet", async () => {
  Dimensions.set({window: TABLET});
  openApp();
  await signInAs(business.ann);
  await upToDate();
  await followEach(['jobs', 'schedule']);
  for (const view of ['Day', 'Week', 'List']) {
    await press(view, 'radio');
    await inspect();
  }
  expect(faults).toEqual({});
});

test("a visitor's screens", async () => {
  openApp();
  await see('Sign in');
  await followEach(VISITOR_LINKS);
  expect(faults).toEqual({});
});
