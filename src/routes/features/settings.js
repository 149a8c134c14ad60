// The screens of the settings feature. routeTable.js describes an entry.
import {BusinessDetails} from '~screens/settings/BusinessDetails';
import {SettingsPage} from '~screens/settings/SettingsPage';

export default [
  {
    name: 'Settings',
    path: 'settings',
    kind: 'tab',
    title: 'Settings',
    component: SettingsPage,
  },
  {
    name: 'BusinessDetails',
    path: 'business-details',
    title: 'Business details',
    component: BusinessDetails,
    needs: 'manageBusiness',
    writes: true,
  },
];
