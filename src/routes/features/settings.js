// The screens of the settings feature. routeTable.js describes an entry.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'Settings',
    path: 'settings',
    kind: 'tab',
    title: 'Settings',
    component: onDemand(
      () => import('~screens/settings/SettingsPage'),
      'SettingsPage',
    ),
  },
  {
    name: 'BusinessDetails',
    path: 'business-details',
    title: 'Business details',
    component: onDemand(
      () => import('~screens/settings/BusinessDetails'),
      'BusinessDetails',
    ),
    needs: 'manageBusiness',
    writes: true,
  },
];
