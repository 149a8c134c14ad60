// The screens of the customers feature. routeTable.js describes an entry.
import {CustomerForm} from '~screens/customers/CustomerForm';
import {CustomerList} from '~screens/customers/CustomerList';
import {CustomerPage} from '~screens/customers/CustomerPage';

export default [
  {
    name: 'Customers',
    path: 'customers',
    kind: 'tab',
    title: 'Customers',
    component: CustomerList,
    needs: 'runJobs',
  },
  {
    name: 'Customer',
    path: 'customers/:id',
    title: 'Customer',
    component: CustomerPage,
    needs: 'runJobs',
  },
  {
    name: 'CustomerForm',
    path: 'customer-form/:id?',
    title: 'Customer',
    component: CustomerForm,
    needs: 'runJobs',
    writes: true,
  },
];
