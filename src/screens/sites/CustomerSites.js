// The places on a customer's page. An address that has had a job is a tap from being a site.
import {useMemo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {Button, ListRow, Text, TitledCard} from '~components/kit';
import {placesOf} from '~domain/jobs/places';
import {useAccount} from '~hooks/useAccount';
import {useRelated} from '~hooks/useRecords';
import {shortened} from '~utils/shortened';

const ROWS = 5;

const detailOf = ({contactName, crewNotes}) =>
  [contactName, crewNotes && shortened(crewNotes)].filter(Boolean).join(' · ');

export const CustomerSites = ({customer}) => {
  const {navigate} = useNavigation();
  const editable = useAccount().canChange('runJobs');
  const sites = useRelated('sites', 'customerId', customer.id);
  const jobs = useRelated('jobs', 'customerId', customer.id);
  const places = useMemo(
    () => placesOf(customer, sites, jobs),
    [customer, sites, jobs],
  );
  const [rows, setRows] = useState(ROWS);
  const add = address =>
    navigate('SiteForm', {customerId: customer.id, ...(address && {address})});

  return (
    <TitledCard
      title="Sites"
      link={editable && {label: 'New site', onPress: add}}>
      {places
        .slice(0, rows)
        .map(({address, site}) =>
          site ? (
            <ListRow
              key={site.id}
              title={address}
              subtitle={detailOf(site)}
              onPress={() => navigate('Site', {id: site.id})}
            />
          ) : (
            <ListRow
              key={address}
              title={address}
              subtitle={editable && 'Add a contact or notes for the crew'}
              onPress={editable && (() => add(address))}
            />
          ),
        )}
      {!places.length && <Text color="muted">No sites yet.</Text>}
      {places.length > rows && (
        <Button
          variant="link"
          label="Show more sites"
          onPress={() => setRows(rows * ROWS)}
        />
      )}
    </TitledCard>
  );
};
