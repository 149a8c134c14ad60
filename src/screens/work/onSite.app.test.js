// A site's contact and a signature through the real screens, as iOS and as Android.
import {Buffer} from 'node:buffer';
import {Linking} from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import {act, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {openScreen} from '~routes/navigation';
import {newJob, newMember, newOwner} from '../../../testing/api';
import {
  fire,
  openAppAs,
  phoneRig,
  press,
  see,
} from '../../../testing/jest/phoneApp';
import {PhoneFormData} from '../../../testing/jest/phoneFiles';
import {fetchFile} from '../../../testing/uploads';
import {waitFor} from '../../../testing/waitFor';

const mockPng =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9\r\nawAAAABJRU5ErkJggg==';
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  default: {toDataURL: (_view, _size, done) => done(mockPng)},
}));

const NodeFormData = FormData;
beforeAll(() => {
  global.FormData = PhoneFormData;
});
afterAll(() => {
  global.FormData = NodeFormData;
});

const rig = phoneRig();

test("a technician copies the address, texts the site's contact, and gets a signature", async () => {
  const owner = await newOwner(rig.site);
  const technician = await newMember(rig.site, owner, 'technician');
  const {id, customerId} = await newJob(owner, {
    assigneeIds: [technician.member.id],
  });
  const site = await owner.post('/sites', {
    customerId,
    address: '40 Mill Rd',
    contactName: 'Sam Okafor',
    contactPhone: '212 555 0177 ext. 12',
  });
  await owner.patch(`/jobs/${id}`, {siteId: site.id});
  await openAppAs(technician);
  await act(async () => openScreen('Job', {id}));

  await press('Copy address');
  expect(Clipboard.setString).toHaveBeenLastCalledWith('40 Mill Rd');
  await press('Text');
  expect(Linking.openURL).toHaveBeenLastCalledWith('sms:+12125550177');
  await press('Call');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+12125550177,12');

  await press('Signature');
  await fire(await screen.findByTestId('signature-pad'), 'layout', {
    nativeEvent: {layout: {width: 300}},
  });
  const stroke = async (from, ...onward) => {
    const finger = createGestureController('signature');
    await act(async () => finger.begin(from));
    await act(async () => finger.activate(from));
    for (const point of onward) {
      await act(async () => finger.update(point));
    }
    await act(async () => finger.end(from));
  };
  await stroke({x: 10, y: 10});
  await press('Save signature');
  await see('Sign in the box.');
  await stroke({x: 20, y: 30}, {x: 400, y: -5});
  expect(
    screen.UNSAFE_getAllByProps({d: 'M20 20L20 20M40 60L40 60L600 0'}),
  ).not.toEqual([]);
  await press('Save signature');
  await see('Signed by Sam Okafor');

  const [signature] = await waitFor(async () => {
    const {items} = await owner.get('/documents');
    return items[0]?.uploadState === 'uploaded' && items;
  });
  expect((await fetchFile(owner, signature.id)).body).toEqual(
    Buffer.from(mockPng, 'base64'),
  );
});
