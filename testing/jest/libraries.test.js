// The native libraries load and draw under Jest, on both platforms.
import {createServer} from 'node:http';
import {once} from 'node:events';
import {Text} from 'react-native';
import * as files from '@dr.pogodin/react-native-fs';
import notifee, {TriggerType} from '@notifee/react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import {pick} from '@react-native-documents/picker';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {configureStore} from '@reduxjs/toolkit';
import {FlashList} from '@shopify/flash-list';
import {render, screen} from '@testing-library/react-native';
import axios from 'axios';
import House from 'lucide-react-native/icons/house';
import {LineChart} from 'react-native-chart-kit/v2';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Provider} from 'react-redux';
import styled from 'styled-components/native';

const Stack = createNativeStackNavigator();
const Name = styled(Text)`
  font-size: 16px;
`;

const Names = () => (
  <Animated.View style={useAnimatedStyle(() => ({opacity: 1}))}>
    <House />
    <FlashList data={['Ada']} renderItem={({item}) => <Name>{item}</Name>} />
  </Animated.View>
);

test('a screen draws inside the navigator, gestures and the store', async () => {
  render(
    <Provider store={configureStore({reducer: () => ({})})}>
      <GestureHandlerRootView>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Names" component={Names} />
          </Stack.Navigator>
        </NavigationContainer>
      </GestureHandlerRootView>
    </Provider>,
  );
  expect(await screen.findByText('Ada')).toBeOnTheScreen();
});

test('pickers, charts and notifications load', async () => {
  expect([
    DateTimePicker,
    LineChart,
    TriggerType,
    notifee.createChannel,
  ]).not.toContain(undefined);
  expect(await pick()).toHaveLength(1);
});

test('a file is read back as it was written', async () => {
  const file = `${files.DocumentDirectoryPath}/note.txt`;
  await files.writeFile(file, 'aGk=', 'base64');
  expect(await files.readFile(`file://${file}`)).toBe('hi');
});

test('axios reaches a server on this machine', async () => {
  const server = createServer((_, reply) => reply.end('here'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {data} = await axios.get(`http://127.0.0.1:${server.address().port}`);
  server.close();
  expect(data).toBe('here');
});
