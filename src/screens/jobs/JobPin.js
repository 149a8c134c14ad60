// Sets a job's pin by hand: on the map where there is one, and by its coordinates anywhere.
import {useState} from 'react';
import MapPin from 'lucide-react-native/icons/map-pin';
import {
  Button,
  Fact,
  FormPage,
  Text,
  TextField,
  useForm,
} from '~components/kit';
import {FoundToEdit} from '~components/records/Found';
import {GoneBanner} from '~components/records/GoneBanner';
import {formatPin, pinOf, pinSchema, readPin} from '~domain/jobs/coordinates';
import {sortedJobs} from '~domain/jobs/jobFilters';
import {useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {canShowMap, PinMap} from '~native/PinMap';
import {updateStep} from '~utils/steps';

const NO_PIN = {latitude: null, longitude: null};

const nearOtherJobs = jobs => {
  const pin = sortedJobs(jobs.all).map(pinOf).find(Boolean);
  return pin && {...pin, roughly: true};
};

const PinFields = ({job}) => {
  const {values, setFieldValue} = useForm();
  const jobs = useTable('jobs');
  const pin = readPin(values.coordinates);
  // The map opens on the business's patch, and then follows typing but not touch.
  const [centre, setCentre] = useState(() => pinOf(job) ?? nearOtherJobs(jobs));
  const reworded = pin && formatPin(pin) !== values.coordinates.trim();

  return (
    <>
      <Fact icon={MapPin} color="text">
        {job.address}
      </Fact>
      {canShowMap() && (
        <>
          <PinMap
            {...{pin, centre}}
            height={320}
            onMove={moved => setFieldValue('coordinates', formatPin(moved))}
          />
          <Text variant="small" color="muted">
            Tap the map to place the pin, or hold the pin and drag it.
          </Text>
        </>
      )}
      <TextField
        name="coordinates"
        label="Coordinates"
        placeholder="40.7128, -74.006"
        autoCapitalize="none"
        autoCorrect={false}
        submitOnEnter
        hint={
          reworded
            ? `Read as ${formatPin(pin)}`
            : 'Latitude, then longitude. You can paste them from a map app.'
        }
        onChange={text => setCentre(readPin(text) ?? centre)}
      />
      {pin && (
        <Button
          variant="dangerOutline"
          label="Clear pin"
          onPress={() => setFieldValue('coordinates', '')}
        />
      )}
    </>
  );
};

export const JobPin = ({route: {params}, navigation}) => {
  const save = useSave();
  const place = async ({coordinates}) => {
    await save(updateStep('jobs', params.id, readPin(coordinates) ?? NO_PIN));
    navigation.goBack();
  };

  return (
    <FoundToEdit kind="jobs" id={params.id}>
      {(job, isGone) => (
        <FormPage
          title="Map pin"
          subtitle={job.title}
          stored={{coordinates: pinOf(job) ? formatPin(job) : ''}}
          schema={pinSchema}
          submitLabel="Save pin"
          onSubmit={place}>
          {isGone && <GoneBanner noun="job" />}
          <PinFields job={job} />
        </FormPage>
      )}
    </FoundToEdit>
  );
};
