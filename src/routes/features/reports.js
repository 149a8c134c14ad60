// The screens of the reports feature. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Reports',
    path: 'reports',
    kind: 'tab',
    title: 'Reports',
    component: onDemand(
      () => import('~screens/reports/ReportsPage'),
      'ReportsPage',
    ),
    needs: 'reports',
  },
  {
    name: 'ReportRows',
    path: 'report-rows',
    title: 'Reports',
    component: onDemand(
      () => import('~screens/reports/ReportRowsPage'),
      'ReportRowsPage',
    ),
    needs: 'reports',
  },
  {
    name: 'Exports',
    path: 'exports',
    title: 'Tax and exports',
    component: onDemand(
      () => import('~screens/exports/ExportsPage'),
      'ExportsPage',
    ),
    needs: 'reports',
  },
];
