import * as disk from '@dr.pogodin/react-native-fs';
import {Linking} from 'react-native';
import Share from 'react-native-share';
import {pathOfUri} from '~native/paths';
import {newJob, newOwner, sentInvoice} from '../../../testing/api';
import {openAppAs, phoneRig, press, see} from '../../../testing/jest/phoneApp';
import {waitFor} from '../../../testing/waitFor';

const rig = phoneRig();

test('a phone shares a spreadsheet, and hands the ZIP of everything to its browser', async () => {
  const owner = await newOwner(rig.site);
  const {id} = await newJob(owner, {title: 'Čerpadlo'});
  await sentInvoice(owner, id, '349.99', {taxRatePct: '8.25'});
  await openAppAs(owner);
  await press('More', 'tab');
  await press('Reports');
  await press('Tax and exports');
  await see('$378.86');

  await press(/^Invoice lines/);
  const [{url}] = await waitFor(() => Share.open.mock.lastCall);
  const csv = Buffer.from(
    await disk.readFile(pathOfUri(url), 'base64'),
    'base64',
  );
  expect(String(csv)).toMatch(/^\uFEFFInvoice,[^]*Čerpadlo/);

  Linking.openURL.mockResolvedValueOnce(true);
  await press(/^Download everything/);
  await see('Your browser is downloading it');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining(`${rig.site.url}/exports/download?token=`),
  );
});
