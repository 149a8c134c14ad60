// Sets a job's pin, and its site's too unless that has another.
import MapPin from 'lucide-react-native/icons/map-pin';
import {coordinatesOf, PinFields, pinFrom} from '~components/jobs/PinFields';
import {Fact, FormPage} from '~components/kit';
import {FoundToEdit} from '~components/records/Found';
import {GoneBanner} from '~components/records/GoneBanner';
import {pinSchema} from '~domain/jobs/coordinates';
import {useReadTables} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {ifUnchanged, updateStep} from '~utils/steps';

export const JobPin = ({route: {params}, navigation}) => {
  const save = useSave();
  const readTables = useReadTables();
  const place = async (job, {coordinates}) => {
    const site = readTables().sites.get(job.siteId);
    const pin = pinFrom(coordinates);
    const isShared =
      site && ['', coordinatesOf(job)].includes(coordinatesOf(site));
    await save([
      updateStep('jobs', job.id, pin),
      isShared ? ifUnchanged(updateStep('sites', site.id, pin)) : null,
    ]);
    navigation.goBack();
  };

  return (
    <FoundToEdit kind="jobs" id={params.id}>
      {(job, isGone) => (
        <FormPage
          title="Map pin"
          subtitle={job.title}
          stored={{coordinates: coordinatesOf(job)}}
          schema={pinSchema}
          submitLabel="Save pin"
          onSubmit={values => place(job, values)}>
          {isGone && <GoneBanner noun="job" />}
          <Fact icon={MapPin} color="text">
            {job.address}
          </Fact>
          <PinFields />
        </FormPage>
      )}
    </FoundToEdit>
  );
};
