// The screens of the billing feature. routeTable.js describes an entry.
import {InvoiceEditor} from '~screens/billing/InvoiceEditor';
import {InvoiceList} from '~screens/billing/InvoiceList';
import {InvoicePage} from '~screens/billing/InvoiceView';
import {PaymentForm} from '~screens/billing/PaymentForm';

export default [
  {
    name: 'Invoices',
    path: 'invoices',
    kind: 'tab',
    title: 'Invoices',
    component: InvoiceList,
    needs: 'billing',
  },
  {
    name: 'Invoice',
    path: 'invoices/:id',
    title: 'Invoice',
    component: InvoicePage,
    needs: 'billing',
  },
  {
    name: 'InvoiceEditor',
    path: 'invoice-editor/:id?',
    title: 'Invoice editor',
    component: InvoiceEditor,
    needs: 'billing',
    writes: true,
  },
  {
    name: 'PaymentForm',
    path: 'invoices/:invoiceId/payment/:id?',
    title: 'Payment',
    component: PaymentForm,
    needs: 'billing',
    writes: true,
  },
];
