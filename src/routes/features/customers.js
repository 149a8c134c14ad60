// The screens of the customers feature. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Customers',
    path: 'customers',
    kind: 'tab',
    title: 'Customers',
    component: onDemand(
      () => import('~screens/customers/CustomerList'),
      'CustomerList',
    ),
    needs: 'runJobs',
  },
  {
    name: 'Customer',
    path: 'customers/:id',
    title: 'Customer',
    component: onDemand(
      () => import('~screens/customers/CustomerPage'),
      'CustomerPage',
    ),
    needs: 'runJobs',
  },
  {
    name: 'CustomerForm',
    path: 'customer-form/:id?',
    title: 'Customer',
    component: onDemand(
      () => import('~screens/customers/CustomerForm'),
      'CustomerForm',
    ),
    needs: 'runJobs',
    writes: true,
  },
];
