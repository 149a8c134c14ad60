// The cards of Settings, top to bottom. `needs` is the ability that shows one.
import {AccountSection} from './AccountSection';
import {BusinessSection} from './BusinessSection';
import {ProfileSection} from './ProfileSection';

export const SETTINGS_SECTIONS = [
  {key: 'profile', component: ProfileSection},
  {key: 'business', component: BusinessSection, needs: 'manageBusiness'},
  {key: 'account', component: AccountSection},
];
