// The screens of the reports feature. routeTable.js describes an entry.
import {lazy} from 'react';

export default [
  {
    name: 'Reports',
    path: 'reports',
    kind: 'tab',
    title: 'Reports',
    component: lazy(() => import('~screens/reports/ReportsPage')),
    needs: 'reports',
  },
];
