// The cards of Settings, top to bottom. `needs` is the ability that shows one.
// One that is the member's `own` is grouped apart from the business's.
import {RulesSection} from '~screens/chasing/RulesCard';
import {ReminderSettings} from '~screens/reminders/ReminderSettings';
import {FileSettings} from '../documents/UploadsPage';
import {SavedLists} from '../work/SavedLists';
import {AccountSection} from './AccountSection';
import {BusinessSection} from './BusinessSection';
import {LogoSection} from './LogoSection';
import {ProfileSection} from './ProfileSection';
import {WorkingWeekSection} from './WorkingWeekSection';

export const SETTINGS_SECTIONS = [
  {key: 'profile', component: ProfileSection, own: true},
  {key: 'business', component: BusinessSection, needs: 'manageBusiness'},
  {key: 'logo', component: LogoSection, needs: 'manageBusiness'},
  {key: 'week', component: WorkingWeekSection},
  {key: 'rules', component: RulesSection, needs: 'billing'},
  {key: 'checklists', component: SavedLists, needs: 'runJobs'},
  {key: 'reminders', component: ReminderSettings, own: true},
  {key: 'files', component: FileSettings, own: true},
  {key: 'account', component: AccountSection, own: true},
];
