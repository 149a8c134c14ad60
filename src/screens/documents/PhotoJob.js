// Asks which job a photo is for, and then opens the camera.
import {useState} from 'react';
import Briefcase from 'lucide-react-native/icons/briefcase';
import {useJobOptions} from '~components/jobs/useJobOptions';
import {
  BlankState,
  Card,
  List,
  ListRow,
  Page,
  SearchBox,
} from '~components/kit';
import {matchesQuery, readQuery, searchableText} from '~domain/search/search';
import {useCapture} from '~hooks/useCapture';

export const PhotoJob = ({navigation}) => {
  const {addFrom} = useCapture();
  const [query, setQuery] = useState('');
  const readings = readQuery(query);
  const jobs = useJobOptions().filter(
    ({label, detail}) =>
      !query || matchesQuery(readings, searchableText([label, detail])),
  );
  const take = async jobId =>
    (await addFrom('camera', {jobId})) && navigation.goBack();
  return (
    <Page
      scroll={false}
      title="Which job?"
      subtitle="The camera opens next"
      toolbar={
        <SearchBox label="Search jobs" value={query} onChange={setQuery} />
      }>
      <List
        data={jobs}
        gap={8}
        keyExtractor={({value}) => value}
        renderRow={({value, label, detail}) => (
          <Card padding={10}>
            <ListRow
              title={label}
              subtitle={detail}
              onPress={() => take(value)}
            />
          </Card>
        )}
        empty={
          <BlankState
            icon={Briefcase}
            message={
              query
                ? 'No job matches.'
                : 'A photo is kept with a job, and you have none yet.'
            }
          />
        }
      />
    </Page>
  );
};
