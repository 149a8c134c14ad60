// The phone's smaller abilities.
import {Buffer} from 'node:buffer';
import {AppState, BackHandler, Linking} from 'react-native';
import NetInfo from '@react-native-community/netinfo';
import {render} from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import {PDF_FACES} from '~domain/pdf/faces';
import {isMetered, onConnectionChance} from './connection';
import {DialogLayer} from './DialogLayer';
import {callNumber, writeEmail} from './links';
import {prepareForFonts, readPdfFont} from './pdfFonts';
import {secrets} from './secrets';

jest.mock('react-native-config', () => ({
  API_URL: 'https://api.example.test/',
}));

test('the connection is probed at our own server, which answers 200', async () => {
  const [{reachabilityUrl, reachabilityTest}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://api.example.test/health');
  expect(await reachabilityTest({status: 200})).toBe(true);
});

test('a new network, leaving the app and returning to it are each a chance to send', () => {
  const listener = jest.fn();
  onConnectionChance(listener);
  NetInfo.addEventListener.mock.lastCall[0]({isConnected: true});
  ['background', 'inactive', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );
  expect(listener).toHaveBeenCalledTimes(3);
});

test.each([
  [{type: 'cellular', details: {isConnectionExpensive: false}}, true],
  [{type: 'wifi', details: {isConnectionExpensive: true}}, true],
  [{type: 'wifi', details: {isConnectionExpensive: false}}, false],
  [{type: 'none', details: null}, false],
])('%j is metered: %s', async (state, metered) => {
  NetInfo.fetch.mockResolvedValueOnce(state);
  expect(await isMetered()).toBe(metered);
});

test('tokens never leave this phone, and a failure to store them is told', async () => {
  expect(await secrets.read()).toEqual({});
  await secrets.write({accessToken: 'a'});
  expect(await secrets.read()).toEqual({accessToken: 'a'});
  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toMatch(
    /ThisDeviceOnly$/,
  );
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(secrets.write({})).rejects.toThrow('could not store');
});

test('tokens that cannot be decrypted count as none, and a keychain that is only busy does not', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce({code: 'E_INTERNAL_ERROR'});
  expect(await secrets.read()).toEqual({});
  const busy = {code: 'E_STORAGE_ACCESS_ERROR'};
  Keychain.getGenericPassword.mockRejectedValueOnce(busy);
  await expect(secrets.read()).rejects.toBe(busy);
});

test('a call goes to the dialler, and a missing mail app is told', async () => {
  Linking.openURL.mockResolvedValueOnce(true);
  await callNumber('(212) 555-0100');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:2125550100');
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(writeEmail('a@example.test')).rejects.toThrow('no mail app');
});

test('the back button closes a question, and not the screen under it', () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<DialogLayer label="Delete?" onClose={onClose} />);
  expect(listening.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("the PDF's fonts are read from where this platform bundles them", async () => {
  const names = Object.values(PDF_FACES).flat();
  const heads = (await Promise.all(names.map(readPdfFont))).map(font =>
    Buffer.from(font, 'base64').toString('hex', 0, 4),
  );
  expect(heads).toEqual(Array(6).fill('00010000'));
});

test('an engine with no TextDecoder gets one that reads the names in a font', async () => {
  const own = {TextDecoder, Buffer};
  // Hermes has no Buffer either.
  Object.assign(global, {TextDecoder: undefined, Buffer: undefined});
  try {
    await prepareForFonts();
    const tag = Uint8Array.of(103, 108, 121, 102);
    expect(new global.TextDecoder('ascii').decode(tag)).toBe('glyf');
  } finally {
    Object.assign(global, own);
  }
});
