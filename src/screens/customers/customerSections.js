// The cards on a customer's page, in order. Each component gets `{customer}`
// and is drawn inside the page's scrolling body.
import {CustomerInvoices} from '../billing/CustomerInvoices';

export const customerSections = [
  // jobs

  {name: 'Invoices', component: CustomerInvoices},

  // documents
];
