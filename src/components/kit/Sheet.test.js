import {useState} from 'react';
import {Modal, Platform, TextInput} from 'react-native';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {navigationRef, openScreen} from '~routes/navigation';
import {LookProvider} from '~theme';
import {confirmAction} from '~utils/notices';
import {appWindow} from '../../../testing/jest/standIns/Modal';
import {NoticeOutlet} from './NoticeOutlet';
import {Sheet} from './Sheet';
import {Text} from './Text';

const wrapper = ({children}) => (
  <LookProvider>
    {children}
    <NoticeOutlet />
  </LookProvider>
);

const Note = () => {
  const [text, setText] = useState('');
  return <TextInput aria-label="Note" value={text} onChangeText={setText} />;
};

const sheet = (title, children) => (
  <Sheet key={title} title={title} onClose={() => {}}>
    {children}
  </Sheet>
);

const seeSheet = name => screen.findByRole('heading', {name});

const expectQuestionsToShow = async () => {
  let answer;
  act(() => {
    answer = confirmAction({title: 'Sure?', action: 'Yes'});
  });
  fireEvent.press(await screen.findByRole('button', {name: 'Yes'}));
  expect(await answer).toBe(true);
};

let refusals;
beforeEach(async () => {
  await waitFor(() => expect(appWindow.busy).toBe(false));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  refusals = () =>
    logged.mock.calls.filter(([text]) => /iOS refuses/.test(text));
});
afterEach(() => console.error.mockRestore());

test('a sheet from elsewhere opens over two others, which come back as they were', async () => {
  const first = sheet('Expense', sheet('Job', <Note />));
  render([first], {wrapper});
  await seeSheet('Job');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Boiler');

  screen.rerender([first, sheet('Change job')]);
  await seeSheet('Change job');
  await expectQuestionsToShow();

  screen.rerender([first]);
  await seeSheet('Job');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Boiler');
  await expectQuestionsToShow();
  expect(refusals()).toEqual([]);
});

test("a sheet takes another's place at once", async () => {
  render([sheet('Visit')], {wrapper});
  await seeSheet('Visit');
  screen.rerender([sheet('Move')]);
  await seeSheet('Move');
  expect(refusals()).toEqual([]);
});

test('a screen that opens under a sheet gets the questions, and the sheet returns with its own', async () => {
  const Root = createNativeStackNavigator();
  render(
    <NavigationContainer ref={navigationRef}>
      <Root.Navigator>
        <Root.Screen name="Jobs">{() => sheet('Filter')}</Root.Screen>
        <Root.Screen name="Job">{() => <Text>Boiler</Text>}</Root.Screen>
      </Root.Navigator>
    </NavigationContainer>,
    {wrapper},
  );
  await seeSheet('Filter');
  act(() => openScreen('Job'));
  await screen.findByText('Boiler');
  await expectQuestionsToShow();
  act(() => navigationRef.goBack());
  await seeSheet('Filter');
});

if (Platform.OS === 'ios') {
  test('a second bare Modal is refused here, as on an iPhone', () => {
    render(
      ['First', 'Second'].map(name => (
        <Modal key={name}>
          <Text>{name}</Text>
        </Modal>
      )),
      {wrapper},
    );
    expect(screen.getByText('First')).toBeVisible();
    expect(screen.queryByText('Second')).toBeNull();
    expect(refusals()).toHaveLength(1);
  });

  test('a sheet that was refused under a share sheet opens after it', async () => {
    appWindow.busy = true;
    render(sheet('Call'), {wrapper});
    await waitFor(() => expect(refusals()).toHaveLength(1));
    appWindow.busy = false;
    expect(await seeSheet('Call')).toBeVisible();
  });
}
