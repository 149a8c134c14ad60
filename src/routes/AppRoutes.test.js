import {Linking} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NoticeOutlet} from '~components/kit';
import {can} from '~domain/records/permissions';
import {useAccount, useAccountActions} from '~hooks/useAccount';
import {useSyncStatus} from '~hooks/useSyncStatus';
import {LookProvider} from '~theme';
import {AppRoutes} from './AppRoutes';
import {openScreen} from './navigation';

jest.mock('~hooks/useAccount', () => ({
  useAccount: jest.fn(),
  useAccountActions: jest.fn(),
}));
jest.mock('~hooks/usePeople', () => ({
  usePeople: () => ({get: () => ({colorKey: 0})}),
}));
jest.mock('~hooks/useSyncStatus', () => {
  const status = jest.fn();
  return {useSyncStatus: status, useSyncDetail: pick => pick(status())};
});
jest.mock('~hooks/useRescue', () => ({useStranded: () => []}));
jest.mock('~hooks/useReplacedValues', () => ({useReplacedValues: () => []}));
jest.mock('~hooks/useWhileShown', () => ({
  QuietWhileHidden: ({children}) => children,
}));

// A small table in place of the features, so that only the shell is under test.
jest.mock('./routeTable', () => {
  const {FormPage, Page, TextField} = require('~components/kit');
  const Plain = ({route}) => <Page title={`${route.name} page`} />;
  const plain = (name, rest) => ({
    name,
    path: name.toLowerCase(),
    stages: ['ready'],
    component: Plain,
    ...rest,
  });
  const Edit = () => (
    <FormPage title="Edit" initialValues={{name: ''}}>
      <TextField name="name" label="Name" />
    </FormPage>
  );
  const tabRoutes = [
    plain('Dashboard'),
    plain('Invoices', {needs: 'billing'}),
  ].map(entry => ({...entry, kind: 'tab'}));
  const stackRoutes = [
    plain('Job'),
    plain('Edit', {writes: true, component: Edit}),
  ];
  return {
    tabRoutes,
    stackRoutes,
    workerRoutes: [],
    stackRoutesAt: () => stackRoutes,
    findRoute: name =>
      [...tabRoutes, ...stackRoutes].find(entry => entry.name === name),
  };
});

const PHONE = {
  frame: {x: 0, y: 0, width: 360, height: 740},
  insets: {top: 24, bottom: 16, left: 0, right: 0},
};
const signOut = jest.fn();

const app = () => (
  <SafeAreaProvider initialMetrics={PHONE}>
    <LookProvider>
      <AppRoutes />
      <NoticeOutlet />
    </LookProvider>
  </SafeAreaProvider>
);

const beMember = ({role = 'owner', ...account}) =>
  useAccount.mockReturnValue({
    stage: 'ready',
    loaded: true,
    member: {name: 'Ada', role},
    business: {name: 'Pipes'},
    owner: {name: 'Dana'},
    can: ability => can({role}, ability),
    ...account,
  });

const start = async (path, account = {}) => {
  Linking.getInitialURL.mockResolvedValue(`fieldservice://${path}`);
  beMember(account);
  useAccountActions.mockReturnValue({signOut});
  useSyncStatus.mockReturnValue({
    state: 'offline',
    offline: true,
    unsent: 3,
    refused: 0,
  });
  render(app());
  await act(async () => {});
};

const press = (name, role = 'button') =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, {name}));
  });

test('a link does not open a screen that the role may not see', async () => {
  await start('invoices', {role: 'technician'});
  expect(screen.getByText('Not available for your role')).toBeOnTheScreen();
  expect(screen.queryByText('Invoices page')).toBeNull();
});

test('a form does not open while read-only, and says whom to ask', async () => {
  await start('edit', {role: 'manager', readOnly: true});
  expect(
    screen.getByText(/^Read-only: .* has ended. Ask Dana to subscribe.$/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('typing survives read-only beginning, and is dropped only when agreed', async () => {
  await start('edit');
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Name'), 'Grace'),
  );
  beMember({readOnly: true});
  screen.rerender(app());
  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grace');
  await press('Cancel');
  await press('Discard');
  expect(screen.getByText('Dashboard page')).toBeOnTheScreen();
});

test('a screen above the tabs opens a tab by its name', async () => {
  await start('job');
  await act(async () => openScreen('Invoices'));
  expect(screen.getByText('Invoices page')).toBeOnTheScreen();
  expect(screen.queryByText('Job page')).toBeNull();
});

test('signing out warns of unsent work first', async () => {
  await start('dashboard');
  expect(screen.getByText('Offline. 3 saved on this phone.')).toBeOnTheScreen();
  await press('More', 'tab');
  await press('Sign out');
  expect(screen.getByText('3 items not sent yet')).toBeOnTheScreen();
  expect(signOut).not.toHaveBeenCalled();
  await press('Sign out');
  expect(signOut).toHaveBeenCalledTimes(1);
});
