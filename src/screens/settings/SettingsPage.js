// Settings for the office, and a technician's Profile.
import {Page, SectionBoundary} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {SETTINGS_SECTIONS} from './sections';

export const SettingsPage = () => {
  const {business, can} = useAccount();
  return (
    <Page
      title={can('manageBusiness') ? 'Settings' : 'Profile'}
      subtitle={business.name}
      maxWidth={640}>
      {SETTINGS_SECTIONS.filter(({needs = 'work'}) => can(needs)).map(
        ({key, component: Section}) => (
          <SectionBoundary key={key}>
            <Section />
          </SectionBoundary>
        ),
      )}
    </Page>
  );
};
