// A job's site on its Overview. The office goes on to the other jobs there.
import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import {Button, Text, TitledCard} from '~components/kit';
import {isWithin} from '~domain/jobs/places';
import {useAccount} from '~hooks/useAccount';
import {SiteDetails} from './SiteDetails';

export const JobSite = ({job, site}) => {
  const {navigate} = useNavigation();
  const {can, canChange} = useAccount();
  const {id} = site;
  return (
    <TitledCard
      title="Site"
      link={
        canChange('runJobs') && {
          label: 'Edit site',
          onPress: () => navigate('SiteForm', {id}),
        }
      }>
      <SiteDetails site={site} address={job.address} />
      {!!job.address && !isWithin(job.address, site) && (
        <Text variant="small" color="warning">
          The contact and notes are for {site.address}.
        </Text>
      )}
      {can('runJobs') && (
        <Button
          variant="link"
          icon={History}
          label="All jobs at this site"
          onPress={() => navigate('Site', {id})}
        />
      )}
    </TitledCard>
  );
};
