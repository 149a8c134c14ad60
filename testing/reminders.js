// Customers who owe money, and the mail that they get.
import {instantAt} from '../domain/calendar/calendar.js';
import {freshEmail, newJob, sentInvoice} from './api.js';

export const inNewYork = (day, time = '10:00') =>
  instantAt(day, time, 'America/New_York');

// A job, with its `customerId`, for a new customer who has an `email`.
export const jobWithEmail = async (office, name, fields, jobFields) => {
  const email = freshEmail('customer');
  const {id} = await office.post('/customers', {name, email, ...fields});
  return {...(await newJob(office, {customerId: id, ...jobFields})), email};
};

export const invoiceDue = (office, job, amount, dueDate) =>
  sentInvoice(office, job.id, amount, {issueDate: '2025-01-01', dueDate});

export const contractOn = (office, job, fields) =>
  office.post('/repeating-invoices', {
    jobId: job.id,
    lines: [{description: 'Care plan', qty: 1, unitPrice: 45}],
    taxRatePct: 0,
    every: 'month',
    ...fields,
  });
