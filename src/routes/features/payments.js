// The screens of the payments feature. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'ReceivePayment',
    path: 'customers/:customerId/payment',
    title: 'Receive payment',
    component: onDemand(
      () => import('~screens/payments/ReceivePayment'),
      'ReceivePayment',
    ),
    needs: 'billing',
    writes: true,
  },
  {
    name: 'RefundForm',
    path: 'payments/:paymentId/refund/:id?',
    title: 'Refund',
    component: onDemand(
      () => import('~screens/payments/RefundForm'),
      'RefundForm',
    ),
    needs: 'billing',
    writes: true,
  },
  {
    name: 'Receipt',
    path: 'payments/:id/receipt',
    title: 'Receipt',
    component: onDemand(
      () => import('~screens/payments/ReceiptPage'),
      'ReceiptPage',
    ),
    needs: 'billing',
  },
  {
    name: 'Statement',
    path: 'customers/:id/statement',
    title: 'Statement',
    component: onDemand(
      () => import('~screens/payments/StatementPage'),
      'StatementPage',
    ),
    needs: 'billing',
  },
];
