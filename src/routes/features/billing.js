// The screens of the billing feature. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Invoices',
    path: 'invoices',
    kind: 'tab',
    title: 'Invoices',
    component: onDemand(
      () => import('~screens/billing/InvoiceList'),
      'InvoiceList',
    ),
    needs: 'billing',
  },
  {
    name: 'Invoice',
    path: 'invoices/:id',
    title: 'Invoice',
    component: onDemand(
      () => import('~screens/billing/InvoiceView'),
      'InvoicePage',
    ),
    needs: 'billing',
  },
  {
    name: 'InvoiceEditor',
    path: 'invoice-editor/:id?',
    title: 'Invoice editor',
    component: onDemand(
      () => import('~screens/billing/InvoiceEditor'),
      'InvoiceEditor',
    ),
    needs: 'billing',
    writes: true,
  },
  {
    name: 'PriceList',
    path: 'price-list',
    kind: 'tab',
    title: 'Price list',
    component: onDemand(
      () => import('~screens/billing/prices/PriceList'),
      'PriceList',
    ),
    needs: 'billing',
  },
  {
    name: 'PaymentForm',
    path: 'invoices/:invoiceId/payment/:id?',
    title: 'Payment',
    component: onDemand(
      () => import('~screens/billing/PaymentForm'),
      'PaymentForm',
    ),
    needs: 'billing',
    writes: true,
  },
];
