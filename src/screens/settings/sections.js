// The cards of Settings, top to bottom. `needs` is the ability that shows one.
import {ReminderSettings} from '~screens/reminders/ReminderSettings';
import {FileSettings} from '../documents/UploadsPage';
import {SavedLists} from '../work/SavedLists';
import {AccountSection} from './AccountSection';
import {BusinessSection} from './BusinessSection';
import {LogoSection} from './LogoSection';
import {ProfileSection} from './ProfileSection';
import {WorkingWeekSection} from './WorkingWeekSection';

export const SETTINGS_SECTIONS = [
  {key: 'profile', component: ProfileSection},
  {key: 'business', component: BusinessSection, needs: 'manageBusiness'},
  {key: 'logo', component: LogoSection, needs: 'manageBusiness'},
  {key: 'week', component: WorkingWeekSection},
  {key: 'checklists', component: SavedLists, needs: 'runJobs'},
  {key: 'reminders', component: ReminderSettings},
  {key: 'files', component: FileSettings},
  {key: 'account', component: AccountSection},
];
