// The screens of the dashboard feature. routeTable.js describes an entry.
import {DashboardPage} from '~screens/dashboard/DashboardPage';

export default [
  {name: 'Dashboard', path: 'dashboard', kind: 'tab', component: DashboardPage},
];
