// The screens of the dashboard feature. routeTable.js describes an entry.
import {DashboardPage} from '~screens/dashboard/DashboardPage';
import {FigurePage} from '~screens/dashboard/figures/FigurePage';
import {ProjectionPage} from '~screens/dashboard/figures/ProjectionPage';

export default [
  {name: 'Dashboard', path: 'dashboard', kind: 'tab', component: DashboardPage},
  {
    name: 'Figure',
    path: 'figures/:name',
    title: 'Figures',
    component: FigurePage,
  },
  {
    name: 'Projection',
    path: 'projected-profit',
    title: 'Projected profit',
    component: ProjectionPage,
    needs: 'reports',
  },
];
