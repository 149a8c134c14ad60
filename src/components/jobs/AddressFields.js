// A job's address, with the customer's other places a tap away. The address decides its site.
import {useMemo, useState} from 'react';
import KeyRound from 'lucide-react-native/icons/key-round';
import {
  Button,
  Chips,
  PickerPanel,
  Stack,
  TextField,
  useForm,
  useSharedField,
} from '~components/kit';
import {isSamePlace, placesOf, siteAt} from '~domain/jobs/places';
import {useRecord, useRelated} from '~hooks/useRecords';
import {isNewSite} from './newJob';
import {SiteFields} from './SiteFields';

const MOST_CHIPS = 4;

const Places = ({places, onChoose}) => {
  const {values} = useForm();
  const [open, setOpen] = useState(false);
  const options = places.map(({address, site}, value) => ({
    value,
    label: address,
    detail: site?.contactName,
  }));
  const choice = {
    options,
    value: places.findIndex(({address}) =>
      isSamePlace(address, values.address),
    ),
    onChange: index => onChoose(places[index]),
  };
  return places.length > MOST_CHIPS ? (
    <>
      <Button
        variant="outline"
        label={`Choose from their ${places.length} addresses`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerPanel
          title="Their addresses"
          {...choice}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  ) : (
    <Chips wrap label="Their addresses" {...choice} />
  );
};

// Folded away, so that a job that needs no site meets no more fields.
const NewSite = () => {
  const {values} = useForm();
  const [isAsked, setAsked] = useState(false);
  return isAsked || isNewSite(values) ? (
    <SiteFields />
  ) : (
    !!values.address.trim() && (
      <Button
        variant="link"
        icon={KeyRound}
        label="Add a site contact or notes"
        onPress={() => setAsked(true)}
      />
    )
  );
};

export const AddressFields = () => {
  const {values, setValues, setFieldValue} = useForm();
  const customer = useRecord('customers', values.customerId);
  const sites = useRelated('sites', 'customerId', values.customerId);
  const jobs = useRelated('jobs', 'customerId', values.customerId);
  const places = useMemo(
    () => (customer ? placesOf(customer, sites, jobs) : []),
    [customer, sites, jobs],
  );
  const addressOf = id => sites.find(site => site.id === id)?.address;
  useSharedField('siteId', {label: 'Site', textOf: addressOf});

  const siteAddress = addressOf(values.siteId);
  const isChoice = places.some(
    ({address}) => !isSamePlace(address, values.address),
  );
  return (
    <>
      <Stack gap={4}>
        <TextField
          name="address"
          label="Job address"
          kind="name"
          hint={
            siteAddress &&
            `The crew gets the contact and notes for ${siteAddress}.`
          }
          onChange={typed =>
            setFieldValue('siteId', siteAt(sites, typed)?.id ?? null)
          }
        />
        {isChoice && (
          <Places
            places={places}
            onChoose={({address, site}) =>
              setValues({...values, address, siteId: site?.id ?? null})
            }
          />
        )}
      </Stack>
      {!values.siteId && !siteAt(sites, values.address) && <NewSite />}
    </>
  );
};
