// A link to every member's screen, and a business to open them in.
import {sentInvoice} from './api.js';
import {newCrew} from './crew.js';
import {plainPicture} from './pictures.js';
import {sentQuote} from './quotes.js';
import {newDocument} from './uploads.js';

// By the lowest role that may open them. A form does not open while read-only.
export const LINKS = {
  technician: {
    views: [
      'dashboard',
      'schedule',
      'time-off',
      'jobs',
      'jobs/:id',
      'documents/:id',
      'expenses',
      'time',
      'uploads',
      'preview',
      'unsent',
      'settings',
    ],
    forms: [
      'document-form/:id?',
      'expense-form/:id?',
      'jobs/:jobId/sign',
      'jobs/:jobId/wrap-up/:id?',
      'photo-job',
      'time-entry/:id?',
    ],
  },
  manager: {
    views: [
      'customers',
      'customers/:id',
      'customers/:id/statement',
      'payments/:id/receipt',
      'customer-documents/:id',
      'import',
      'invoices',
      'invoices/:id',
      'jobs/:id/report',
      'price-list',
      'going-next',
      'quotes',
      'quotes/:id',
      'figures/:name',
      'projected-profit',
      'reports',
      'exports',
      'report-rows',
      'sites/:id',
      'team',
    ],
    forms: [
      'customer-form/:id?',
      'job-form/:id?',
      'job-pin/:id',
      'site-form/:id?',
      'visit-form/:id?',
      'invoice-editor/:id?',
      'quote-editor/:id?',
      'remind',
      'jobs/:jobId/repeating-invoice/:id?',
      'invoices/:invoiceId/payment/:id?',
      'customers/:customerId/payment',
      'payments/:paymentId/refund/:id?',
      'business-details',
    ],
  },
  owner: {views: ['subscription'], forms: []},
};

const JOB_TABS = ['schedule', 'time', 'documents', 'costs', 'billing'];

export const ROUTES = Object.entries(LINKS).flatMap(([role, {views, forms}]) =>
  [...views, ...forms].map(path => ({
    path,
    role,
    isForm: forms.includes(path),
  })),
);

// A business with one of everything, and each route's link into it.
export const fillBusiness = async site => {
  const {owner, ann, book} = await newCrew(site);
  const {jobId, startAt, endAt} = await book('Boiler', ann, '08:00');
  const job = await owner.patch(`/jobs/${jobId}`, {quotedAmount: 777});
  const date = startAt.slice(0, 10);
  const invoice = await sentInvoice(owner, jobId, 777);
  const draft = await owner.post('/invoices', {jobId, lines: invoice.lines});
  const payment = await owner.post('/payments', {
    invoiceId: invoice.id,
    amount: 5,
    date,
    method: 'cash',
  });
  await ann.post('/time-entries', {jobId, startAt, endAt});
  await ann.post('/expenses', {amount: 9, category: 'fuel', date});
  const document = await newDocument(
    ann,
    {jobId, kind: 'receipt', expense: {amount: 8, category: 'fuel'}},
    await plainPicture('gray'),
  );
  const place = await owner.post('/sites', {
    customerId: job.customerId,
    address: job.address,
    crewNotes: 'Lockbox 4471',
  });
  await owner.patch(`/jobs/${jobId}`, {siteId: place.id});
  await owner.post('/checklist-items', {jobId, text: 'Check the flue'});
  await ann.post('/parts', {jobId, name: 'Relief valve', quantity: 1});
  await ann.post('/wrap-ups', {jobId, outcome: 'done'});
  const ids = {
    site: place.id,
    job: jobId,
    customer: job.customerId,
    invoice: invoice.id,
    payment: payment.id,
    quote: (await sentQuote(owner, jobId)).id,
    document: document.id,
    figure: 'unpaid',
  };
  const linkTo = path =>
    path
      .replace('/:id?', '')
      .replace(/:\w+/, () => ids[path.match(/^\w+?(?=s?\b)/)]);
  const links = [
    ...ROUTES.map(route => ({...route, link: linkTo(route.path)})),
    {role: 'manager', link: `site-form/${place.id}`, isForm: true},
    ...JOB_TABS.map(tab => ({
      role: tab === 'billing' ? 'manager' : 'technician',
      link: `jobs/${jobId}?tab=${tab}`,
    })),
    {role: 'manager', link: `invoices/${draft.id}`},
  ];
  return {owner, ann, invoice, links};
};
