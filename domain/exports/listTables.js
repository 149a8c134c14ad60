// Every customer, price and job. The first two are in the columns that our import reads.
import {dayOf} from '../calendar/calendar.js';
import {formatPhone, phoneOf} from '../contacts/phoneNumbers.js';
import {groupedBy} from '../financials/rows.js';
import {JOB_STATUS_NAMES} from '../jobs/jobStatus.js';
import {finderOf, sortedBy, tableOf, yesOrNo} from './table.js';

const oldestFirst = record => record.createdAt;

const byName = records => sortedBy(records, ({name}) => name, oldestFirst);

// A customer has a row for each of their sites.
export const customersTable = ({customers, sites, business}) => {
  const sitesOf = groupedBy(sortedBy(sites, oldestFirst), 'customerId');
  const phone = number => number && formatPhone(number, business.country);
  return tableOf(
    {
      Name: row => row.name,
      Phone: row => phone(phoneOf(row)),
      Email: row => row.email,
      Address: row => row.address,
      Notes: row => row.notes,
      'Payment terms (days)': row => row.paymentTermsDays,
      'Tax exempt': row => yesOrNo(row.taxExempt),
      'No reminders': row => yesOrNo(row.noReminders),
      Archived: row => yesOrNo(row.archived),
      'Site address': ({site}) => site.address,
      'Site contact': ({site}) => site.contactName,
      'Site contact phone': ({site}) => phone(site.contactPhone),
      'Crew notes': ({site}) => site.crewNotes,
      'Site latitude': ({site}) => site.latitude,
      'Site longitude': ({site}) => site.longitude,
    },
    byName(customers).flatMap(customer => {
      const own = sitesOf(customer.id);
      return (own.length ? own : [{}]).map(site => ({...customer, site}));
    }),
  );
};

export const priceItemsTable = ({priceItems}) =>
  tableOf(
    {
      Name: item => item.name,
      Description: item => item.description,
      Price: item => item.unitPrice,
      Taxable: item => yesOrNo(item.taxable),
    },
    byName(priceItems),
  );

export const jobsTable = ({jobs, customers, members, business}) => {
  const [customer, member] = [customers, members].map(finderOf);
  const day = at => at && dayOf(at, business.timeZone);
  return tableOf(
    {
      Job: job => job.title,
      Customer: job => customer(job.customerId).name,
      Address: job => job.address,
      Status: job => JOB_STATUS_NAMES[job.status],
      'Assigned to': job =>
        job.assigneeIds.map(id => member(id).name).join(', '),
      Created: job => day(job.createdAt),
      Completed: job => day(job.completedAt),
      Quoted: job => job.quotedAmount,
      Description: job => job.description,
    },
    sortedBy(jobs, oldestFirst),
  );
};
