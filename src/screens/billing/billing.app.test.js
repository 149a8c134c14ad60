import {fileURLToPath} from 'node:url';
import {Linking} from 'react-native';
import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {act, screen, within} from '@testing-library/react-native';
import Share from 'react-native-share';
import {useFormField} from '~components/kit/forms/Field';
import {newJob, newOwner, sentInvoice} from '../../../testing/api';
import {
  completeJob,
  startedJob,
  voidAndCorrect,
} from '../../../testing/billingStory';
import {
  fill,
  fire,
  openAppAs,
  phoneRig,
  press,
  see,
} from '../../../testing/jest/phoneApp';
import {bytesAt} from '../../../testing/jest/phoneFiles';
import {pdfPages, pdfText} from '../../../testing/pdfText';
import {waitFor} from '../../../testing/waitFor';

// Every field calls this as it renders, so its calls say which were drawn again.
jest.mock('~components/kit/forms/Field', () => {
  const real = jest.requireActual('~components/kit/forms/Field');
  return {...real, useFormField: jest.fn(real.useFormField)};
});

const rig = phoneRig();

const follow = path =>
  act(async () => {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    listener({url: `fieldservice://${path}`});
  });

test('with no server, the phone shares the same PDF that the server makes', async () => {
  const owner = await newOwner(rig.site);
  const customer = await owner.post('/customers', {name: 'Ольга Ким 50%'});
  const job = await newJob(owner, {customerId: customer.id});
  const {id} = await sentInvoice(owner, job.id, 349.99, {taxRatePct: 8.25});
  const served = await owner.get(
    `/invoices/${id}/pdf`,
    undefined,
    {},
    {responseType: 'arraybuffer'},
  );
  await openAppAs(owner);
  await follow(`invoices/${id}`);
  await rig.site.halt();
  try {
    await press('Share PDF');
    await act(() => waitFor(() => Share.open.mock.lastCall, 'the share sheet'));
  } finally {
    await rig.site.resume();
  }

  const {url, ...options} = Share.open.mock.lastCall[0];
  expect(options).toEqual({type: 'application/pdf', failOnCancel: false});
  // The library's Android file provider serves only the cache.
  expect(url).toContain(`file://${CachesDirectoryPath}/`);
  expect(fileURLToPath(url)).toMatch(/\/Invoice INV-0001 Ольга Ким 50\.pdf$/);
  expect(pdfText(bytesAt(url))).toMatch(/Ольга Ким 50%[^]*Total \$378\.86/);
  // The bytes differ, since the server compresses with its own zlib.
  expect(pdfPages(bytesAt(url))).toEqual(pdfPages(served));
});

test('a keystroke in a 50-line invoice draws only its line and the totals', async () => {
  const owner = await newOwner(rig.site, {taxRatePct: 0});
  const {id} = await owner.post('/invoices', {
    jobId: (await newJob(owner)).id,
    lines: Array(50).fill({description: 'Part', qty: 1, unitPrice: 10}),
  });
  await openAppAs(owner);
  await follow(`invoice-editor/${id}`);
  const line = within(await screen.findByLabelText('Line 2'));
  await fire(line.getByLabelText(/^Change the price/), 'press');
  const opened = within(screen.getByLabelText('Line 2'));

  useFormField.mockClear();
  await fire(opened.getByLabelText('Quantity'), 'changeText', '3');
  expect(useFormField.mock.calls.map(([name]) => name)).toEqual([
    'lines[1].description',
    'lines[1].qty',
    'lines[1].unitPrice',
  ]);
  expect(opened.getByText('$30.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Totals')).toHaveTextContent(/Total\$520\.00/);
});

test('an edit that is undone after a failed share is saved as undone', async () => {
  const owner = await newOwner(rig.site);
  const {id} = await owner.post('/invoices', {
    jobId: (await newJob(owner)).id,
    lines: [{description: 'Part', qty: 1, unitPrice: 10}],
    notes: 'Thanks',
  });
  const notesBecome = notes =>
    act(() =>
      waitFor(
        async () => (await owner.get(`/invoices/${id}`)).notes === notes,
        `the notes to be ${notes}`,
      ),
    );
  await openAppAs(owner);
  await follow(`invoice-editor/${id}`);
  await fill('Notes', 'A slip');
  writeFile.mockRejectedValueOnce(new Error('The disk is full.'));
  await press('Share PDF');
  await see('The disk is full.');
  await notesBecome('A slip');

  await fill('Notes', 'Thanks');
  await press('Save draft');
  await notesBecome('Thanks');
});

test("a correction that loses to a colleague's stays in the form, and is not saved beside it", async () => {
  const owner = await newOwner(rig.site);
  const invoice = await sentInvoice(owner, (await newJob(owner)).id, 500);
  await openAppAs(owner);
  await follow(`invoices/${invoice.id}`);
  await press('Invoice actions');
  await press(/^Void and correct/);
  await see('Void INV-0001?');
  await press('Void and correct');
  await fill('Notes', 'As agreed');
  await act(async () => {
    const mine = await waitFor(
      async () => (await owner.get('/invoices?status=draft')).items[0],
      'the copy',
    );
    await owner.delete(`/invoices/${mine.id}`);
    await voidAndCorrect(owner, invoice, 450);
  });
  await see(/\$450\.00 is already invoiced/);
  await press('Email to customer');
  await see(/^INV-0001 is already replaced by INV-0002/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('As agreed');
});

test('a correction that a colleague sends while it is open can be kept, as a version of that one', async () => {
  const owner = await newOwner(rig.site, {taxRatePct: 0});
  const first = await sentInvoice(owner, (await newJob(owner)).id, 500);
  await owner.post(`/invoices/${first.id}/void`);
  const {id} = await owner.post('/invoices', {
    jobId: first.jobId,
    lines: first.lines,
    correctsInvoiceId: first.id,
  });
  await openAppAs(owner);
  await follow(`invoice-editor/${id}`);
  await fill('Notes', 'As agreed');
  await act(() => owner.post(`/invoices/${id}/send`));
  await see(/^This draft was sent meanwhile as INV-0002, for \$500\.00/);
  expect(screen.queryByText('Save draft')).toBeNull();
  await press('Keep as a new draft');
  await act(async () => {
    const kept = await waitFor(
      async () => (await owner.get('/invoices?status=draft')).items[0],
      'the new draft',
    );
    expect(kept).toMatchObject({notes: 'As agreed', correctsInvoiceId: id});
  });
});

test('Mark sent says what is left of the quote, and its switch ends the billing', async () => {
  const owner = await newOwner(rig.site, {taxRatePct: 0});
  const job = await startedJob(owner, {quotedAmount: 5000});
  await completeJob(owner, job);
  const {id} = await owner.post('/invoices', {
    jobId: job.id,
    lines: [{description: 'Half price', qty: 1, unitPrice: 2500}],
  });
  await openAppAs(owner);
  await follow(`invoices/${id}`);
  await press('Invoice actions');
  await press(/^Mark sent/);
  await see('$2,500.00 of the quote is left, and stays to be invoiced.');
  await fire(screen.getByLabelText('More to invoice later'), 'press');
  await see(/will not be listed to be invoiced/);
  await press('Mark sent');
  await act(async () => {
    const sent = await waitFor(
      async () => (await owner.get('/invoices?status=sent')).items[0],
      'the send',
    );
    expect(sent.isDeposit).toBe(false);
  });
});

test('sending a draft whose due date has passed leads to that date', async () => {
  const owner = await newOwner(rig.site);
  const {id} = await owner.post('/invoices', {
    jobId: (await newJob(owner)).id,
    lines: [{description: 'Part', qty: 1, unitPrice: 10}],
    dueDate: '2020-03-01',
  });
  await openAppAs(owner);
  await follow(`invoices/${id}`);
  await press('Email to customer');
  await press('Edit the draft');
  await see('Edit draft');
  await press('Email to customer');
  await see('Check the marked fields.');
  await see(/^The due date, Mar 1, 2020, has passed/);
  expect(screen.queryByText('Email invoice')).toBeNull();
});

test('ticked work and a listed price join the quote, in the order chosen', async () => {
  const owner = await newOwner(rig.site, {taxRatePct: 10});
  const {id: jobId} = await newJob(owner, {quotedAmount: 100});
  await owner.post('/price-items', {
    name: 'Permit',
    unitPrice: 75,
    taxable: false,
  });
  for (const category of ['materials', 'fuel']) {
    await owner.post('/expenses', {
      jobId,
      category,
      amount: 20,
      date: '2026-03-02',
    });
  }
  await openAppAs(owner);
  await follow(`invoice-editor?jobId=${jobId}`);
  await press('Add unbilled work');
  await press(/Fuel/, 'checkbox');
  await press('Add 1 line, $20.00');
  await press('Move line 1 down');
  await press('Add a line');
  await press('Permit, $75.00');
  await fill('Discount', '10');
  await press('Save draft');
  await act(async () => {
    const {lines, total} = await waitFor(
      async () => (await owner.get('/invoices')).items[0],
      'the draft',
    );
    expect([...lines.map(line => line.description), total]).toEqual([
      'Materials',
      'Water heater swap',
      'Permit',
      '186.30',
    ]);
  });
});

test('backing out of an invoice for nothing leaves no draft, and No invoice needed is at hand', async () => {
  const owner = await newOwner(rig.site);
  const job = await startedJob(owner);
  await completeJob(owner, job);
  await openAppAs(owner);
  await press('Invoice');
  await fill('Unit price', '0');
  await press('Email to customer');
  await press('Cancel');
  await press('No invoice needed');
  await act(() =>
    waitFor(
      async () => (await owner.get(`/jobs/${job.id}`)).noInvoiceNeeded,
      'the mark',
    ),
  );
  expect((await owner.get('/invoices')).items).toEqual([]);
});
