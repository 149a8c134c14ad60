// Who a job is for, through the real form.
import {act} from '@testing-library/react-native';
import {openScreen} from '~routes/navigation';
import {newJob, newOwner} from '../../../testing/api';
import {
  fill,
  openAppAs,
  phoneRig,
  press,
  see,
} from '../../../testing/jest/phoneApp';
import {waitFor} from '../../../testing/waitFor';

const rig = phoneRig();

const openForm = params => act(async () => openScreen('JobForm', params));

test("a known customer's name makes a second customer only when the user says so", async () => {
  const owner = await newOwner(rig.site);
  const dana = await owner.post('/customers', {name: 'Dana Ruiz'});
  const jobNamed = title =>
    waitFor(async () => (await owner.get(`/jobs?q=${title}`)).items[0]);
  const tryToSave = async title => {
    await openForm();
    await fill('Customer', 'dana ruiz ');
    await fill('Job title', title);
    await press('Save');
    await see(/^You already have a customer with this name/);
  };
  await openAppAs(owner);

  await tryToSave('Boiler');
  await press(/^Dana Ruiz/);
  await press('Save');
  expect((await jobNamed('Boiler')).customerId).toBe(dana.id);

  await tryToSave('Drain');
  await press('Someone else with the same name', 'switch');
  await press('Save');
  expect((await jobNamed('Drain')).customerId).not.toBe(dana.id);
  expect((await owner.get('/customers')).items).toHaveLength(2);
});

test('a job that goes from the tenant to the landlord keeps its address', async () => {
  const owner = await newOwner(rig.site);
  const address = '12 Alder Ct';
  const [tenant, landlord] = [
    await owner.post('/customers', {name: 'Tess Tenant', address}),
    await owner.post('/customers', {name: 'Lou Lord', address: '1 Hill Rd'}),
  ];
  const {id} = await newJob(owner, {customerId: tenant.id, address});
  const giveAway = async (from, choose) => {
    await openForm({id});
    await press('Change');
    await choose();
    await press('Save');
    return waitFor(async () => {
      const job = await owner.get(`/jobs/${id}`);
      return job.customerId !== from.id && job;
    });
  };
  await openAppAs(owner);

  const given = await giveAway(tenant, async () => {
    await fill('Customer', 'Lou');
    await press(/^Lou Lord/);
  });
  expect(given).toMatchObject({customerId: landlord.id, address});

  const sold = await giveAway(landlord, () => fill('Customer', 'Nia Buyer'));
  expect(sold.address).toBe(address);
  expect(
    (await owner.get(`/customers/${sold.customerId}`)).address,
  ).toBeFalsy();
});
