// The cards on a customer's page, in order. Each component gets `{customer}`
// and is drawn inside the page's scrolling body.
import {CustomerDocumentsCard} from '../documents/CustomerDocuments';
import {CustomerSites} from '../sites/CustomerSites';
import {CustomerInvoices} from './CustomerInvoices';
import {CustomerJobs} from './CustomerJobs';

export const customerSections = [
  {name: 'Jobs', component: CustomerJobs},
  {name: 'Invoices', component: CustomerInvoices},
  {name: 'Sites', component: CustomerSites},
  {name: 'Documents', component: CustomerDocumentsCard},
];
