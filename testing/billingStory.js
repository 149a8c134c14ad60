// The steps of billing a job, through the API.
import {newJob, sentInvoice} from './api.js';

export const startedJob = async (office, fields) => {
  const {id} = await newJob(office, {status: 'scheduled', ...fields});
  return office.patch(`/jobs/${id}`, {status: 'in_progress'});
};

export const completeJob = (office, {id}) =>
  office.patch(`/jobs/${id}`, {status: 'completed'});

export const payInvoice = (office, invoice, fields) =>
  office.post('/payments', {
    invoiceId: invoice.id,
    amount: invoice.balance,
    date: invoice.issueDate,
    method: 'cash',
    ...fields,
  });

export const voidAndCorrect = async (office, {id, jobId}, price) => {
  await office.post(`/invoices/${id}/void`);
  return sentInvoice(office, jobId, price, {correctsInvoiceId: id});
};
