// Settings for the office, and a technician's Profile.
import {Page, Row, SectionBoundary, Stack, Text} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {SETTINGS_SECTIONS} from './sections';

const drawSection = ({key, component: Section}) => (
  <SectionBoundary key={key}>
    <Section />
  </SectionBoundary>
);

const Group = ({title, sections, grow}) => (
  <Stack grow={grow}>
    <Text role="heading" aria-level={2} variant="label" color="muted">
      {title}
    </Text>
    {sections.map(drawSection)}
  </Stack>
);

export const SettingsPage = () => {
  const {business, can} = useAccount();
  const {columns, largeText} = useLayout();
  const office = can('manageBusiness');
  const abreast = office && columns > 1 && !largeText;
  const sections = SETTINGS_SECTIONS.filter(({needs = 'work'}) => can(needs));
  return (
    <Page
      title={office ? 'Settings' : 'Profile'}
      subtitle={business.name}
      maxWidth={abreast ? 1100 : 640}>
      {office ? (
        <Row
          gap={20}
          align={abreast ? 'flex-start' : 'stretch'}
          style={!abreast && STACKED}>
          <Group
            title="The business"
            grow={abreast}
            sections={sections.filter(({own}) => !own)}
          />
          <Group
            title="You and this device"
            grow={abreast}
            sections={sections.filter(({own}) => own)}
          />
        </Row>
      ) : (
        sections.map(drawSection)
      )}
    </Page>
  );
};

// The same frame either way up, so that turning a tablet keeps an open sheet.
const STACKED = {flexDirection: 'column'};
