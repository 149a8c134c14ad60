import {Dimensions, RefreshControl} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Circle} from 'react-native-svg';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {newJob, newOwner, sentInvoice} from '../../../testing/api';
import {makeHardware, signedInDevice, tablesOf} from '../../../testing/device';
import {startServerProcess} from '../../../testing/serverProcess';
import {Text} from '~components/kit';
import {DeviceProvider} from '~hooks/useDevice';
import {LookProvider} from '~theme';
import {createStep} from '~utils/steps';
import {columnsOf, inOrder, phoneOrderOf} from './arrangement';
import {OFFICE_CARDS, SOLO_CARDS} from './cardCatalogue';
import {ProfitTrend} from './cards/ProfitTrend';
import {DashboardPage} from './DashboardPage';
import {FIGURE_LISTS} from './figures/lists';

// Every card draws text, so the texts drawn show what has rendered.
jest.mock('../../components/kit/Text', () => {
  const real = jest.requireActual('../../components/kit/Text');
  const {createElement} = jest.requireActual('react');
  return {...real, Text: jest.fn(props => createElement(real.Text, props))};
});

const {Navigator, Screen} = createNativeStackNavigator();
const PHONE = {
  frame: {x: 0, y: 0, width: 360, height: 740},
  insets: {top: 0, bottom: 0, left: 0, right: 0},
};
const NOW = '2027-03-09T14:24:08.000Z';

const nextFrame = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

describe('on a phone', () => {
  let site;
  let owner;
  let hardware;
  let device;
  let time;

  beforeAll(async () => {
    site = await startServerProcess();
    await site.clock.set(NOW);
    owner = await newOwner(site);
    const job = await newJob(owner);
    await sentInvoice(owner, job.id, '98765432.10');
    await owner.post('/time-entries', {
      jobId: job.id,
      startAt: '2027-03-09T13:00:00Z',
    });
  });
  afterAll(() => site.stop());
  afterEach(async () => {
    await screen.unmountAsync();
    await device.close();
    jest.restoreAllMocks();
  });

  // With no signal, and a clock that moves only when the test moves it.
  const openDashboard = async (fontScale = 1) => {
    Dimensions.set({window: {...PHONE.frame, scale: 2, fontScale}});
    hardware = makeHardware(site);
    device = await signedInDevice(site, owner, {
      ...hardware,
      pacing: {delayFor: () => 60000},
    });
    hardware.setOnline(false);
    time = NOW;
    device.now = () => time;
    render(
      <SafeAreaProvider initialMetrics={PHONE}>
        <LookProvider>
          <DeviceProvider open={async () => device}>
            <NavigationContainer>
              <Navigator>
                <Screen name="Dashboard" component={DashboardPage} />
              </Navigator>
            </NavigationContainer>
          </DeviceProvider>
        </LookProvider>
      </SafeAreaProvider>,
    );
    await screen.findByText(/updated 9:\d\d AM$/);
  };

  test("the timer's tick renders only the timer, and a pull refreshes", async () => {
    await openDashboard();
    expect(screen.getByText('1:24:08')).toBeTruthy();
    Text.mockClear();
    time = '2027-03-09T14:24:09.000Z';
    await screen.findByText('1:24:09');
    expect(Text.mock.calls.map(([{children}]) => children)).toEqual([
      '1:24:09',
    ]);

    await newJob(owner);
    hardware.link.online = true;
    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
    expect(await screen.findByText('2 leads not booked')).toBeTruthy();
  });

  test('a save draws only the cards that it changes', async () => {
    await openDashboard();
    const drawnBy = async step => {
      Text.mockClear();
      await act(() => device.outbox.save(step));
      await act(nextFrame);
      return Text.mock.calls
        .map(([{children}]) => children)
        .filter(text => !/^(Dashboard|Tue, Mar 9|Offline|View)/.test(text));
    };
    const spend = amount =>
      createStep('expenses', {amount, category: 'fuel', date: '2027-02-01'});
    expect(await drawnBy(createStep('customers', {name: 'Ito'}))).toEqual([]);
    const [lead] = tablesOf(device).jobs.by('status', 'lead');
    const other = createStep('jobs', {
      customerId: lead.customerId,
      title: 'Old',
      status: 'cancelled',
    });
    expect(await drawnBy(other)).toEqual([]);
    const drawn = await drawnBy(spend(12));
    expect(drawn).toContain('$12.00');
    expect(drawn).not.toEqual(
      expect.arrayContaining([
        expect.stringMatching(/jobs|invoices|schedule|profit|attention/),
      ]),
    );
  });

  test('the button answers a clock-out, and the cards follow a frame later', async () => {
    await openDashboard();
    const frames = jest.spyOn(global, 'requestAnimationFrame');
    frames.mockImplementation(() => {});
    fireEvent.press(screen.getByLabelText('Clock out'));
    await screen.findByLabelText('Clock in');
    expect(screen.getByText('1:24:08')).toBeTruthy();
    frames.mock.calls.forEach(([draw]) => draw());
    expect(await screen.findByText('Not clocked in')).toBeTruthy();
  });

  test('the clock card keeps its focus and its open picker as it goes to the top', async () => {
    await openDashboard();
    fireEvent.press(screen.getByLabelText('Clock out'));
    await screen.findByText('Not clocked in');
    const before = screen.getByLabelText('Your clock');
    await act(() =>
      device.outbox.save(createStep('timeEntries', {startAt: NOW})),
    );
    await screen.findByText('Clocked in · General time');
    expect(screen.getByLabelText('Your clock') === before).toBe(true);
  });

  test('a card that fails leaves the others standing, and can be tried again', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const fault = jest.replaceProperty(FIGURE_LISTS, 'to30', null);
    await openDashboard();
    expect(screen.getByText('Unpaid invoices could not be shown')).toBeTruthy();
    expect(
      screen.getByLabelText(/^Projected profit, \$98,765,432.10/),
    ).toBeTruthy();
    fault.restore();
    fireEvent.press(screen.getByLabelText('Retry'));
    expect(
      await screen.findByLabelText(/^Unpaid invoices, \$98,765,432.10/),
    ).toBeTruthy();
  });

  test('a running clock and its job come before the figures', async () => {
    await openDashboard();
    expect(screen.root).toHaveTextContent(/1:24:08.*Working now.*Open jobs/);
  });

  test("the trend runs from today's profit to the projection at the month's end", async () => {
    await openDashboard();
    const trend = screen.UNSAFE_getByType(ProfitTrend);
    // Within the inset of 5, each of March's days is 10 wide.
    act(() =>
      trend.children[0].props.onLayout({nativeEvent: {layout: {width: 320}}}),
    );
    expect(
      trend.findAllByType(Circle).map(({props}) => [props.cx, props.cy]),
    ).toEqual([
      [expect.closeTo(95), 59],
      [315, 5],
    ]);
  });

  test('at 200% text a large amount shrinks to its card', async () => {
    await openDashboard(2);
    const [amount] = screen.getAllByText('$98,765,432.10');
    expect(amount).toHaveStyle({fontSize: 22});
    fireEvent(amount, 'layout', {nativeEvent: {layout: {width: 304}}});
    expect(amount).toHaveStyle({fontSize: expect.closeTo(16.45, 1)});
  });
});

test.each([
  [{}, 'start schedule attention visit'],
  [{working: true}, 'clock start schedule attention visit'],
  [{working: true, visiting: true}, 'clock visit start schedule attention'],
  [{working: true, alone: true}, 'clock start visit attention schedule'],
])("with %j a phone's cards begin: %s", (state, order) => {
  expect(phoneOrderOf(state).join(' ')).toBe(order);
});

test('cards fill one, two or three columns, and leave none blank', () => {
  const dealt = (cards, most) =>
    columnsOf(cards, most, true).map(rows =>
      rows.map(row => row.map(card => card.key).join('+')).join(' '),
    );
  expect(dealt(OFFICE_CARDS, 1)).toEqual([
    'start jobs+unpaid attention visit schedule month projection quotes clock crew',
  ]);
  expect(dealt(OFFICE_CARDS, 3)).toEqual([
    'start jobs+unpaid attention',
    'visit schedule clock',
    'month projection quotes crew',
  ]);
  expect(dealt(SOLO_CARDS, 2)).toEqual([
    'start jobs+unpaid attention projection clock',
    'visit schedule month quotes',
  ]);
  const few = inOrder(OFFICE_CARDS, [
    'attention',
    'gone',
    'month',
    'crew',
    'clock',
  ]).slice(0, 4);
  expect(dealt(few, 3)).toEqual(['attention month', 'crew clock']);
});
