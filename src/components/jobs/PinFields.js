// A pin set by hand: on the map where there is one, and by its coordinates anywhere.
import {useState} from 'react';
import {Button, Text, TextField, useForm} from '~components/kit';
import {formatPin, pinOf, readPin} from '~domain/jobs/coordinates';
import {sortedJobs} from '~domain/jobs/jobFilters';
import {useTable} from '~hooks/useRecords';
import {canShowMap, PinMap} from '~native/PinMap';

const nearOtherJobs = jobs => {
  const pin = sortedJobs(jobs.all).map(pinOf).find(Boolean);
  return pin && {...pin, roughly: true};
};

// The form's `coordinates` for a record, and the record's fields for them.
export const coordinatesOf = record => (pinOf(record) ? formatPin(record) : '');
export const pinFrom = coordinates =>
  readPin(coordinates) ?? {latitude: null, longitude: null};

export const PinFields = ({height = 320}) => {
  const {values, setFieldValue} = useForm();
  const jobs = useTable('jobs');
  const pin = readPin(values.coordinates);
  // The map opens on the business's patch, and then follows typing but not touch.
  const [centre, setCentre] = useState(() => pin ?? nearOtherJobs(jobs));
  const reworded = pin && formatPin(pin) !== values.coordinates.trim();

  return (
    <>
      {canShowMap() && (
        <>
          <PinMap
            {...{pin, centre}}
            height={height}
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
