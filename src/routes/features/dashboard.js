// The screens of the dashboard feature. routeTable.js describes an entry.
import {DashboardPage} from '~screens/dashboard/DashboardPage';
import {onDemand} from '../onDemand';

export default [
  {name: 'Dashboard', path: 'dashboard', kind: 'tab', component: DashboardPage},
  {
    name: 'Figure',
    path: 'figures/:name',
    title: 'Figures',
    component: onDemand(
      () => import('~screens/dashboard/figures/FigurePage'),
      'FigurePage',
    ),
  },
  {
    name: 'Projection',
    path: 'projected-profit',
    title: 'Projected profit',
    component: onDemand(
      () => import('~screens/dashboard/figures/ProjectionPage'),
      'ProjectionPage',
    ),
    needs: 'reports',
  },
];
