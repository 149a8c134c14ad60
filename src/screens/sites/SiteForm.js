// Adds a site to a customer, or edits one.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {PinFields} from '~components/jobs/PinFields';
import {SiteFields} from '~components/jobs/SiteFields';
import {FormPage, TextField} from '~components/kit';
import {GoneBanner} from '~components/records/GoneBanner';
import {MissingRecord} from '~components/records/MissingRecord';
import {pinOf} from '~domain/jobs/coordinates';
import {isSamePlace} from '~domain/jobs/places';
import {useLastKnown} from '~hooks/useLastKnown';
import {useBusiness, useRecord, useRelated} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {JobsFollow} from '~screens/customers/JobsFollow';
import {
  demandNewPlace,
  siteSchema,
  stepsToAdd,
  stepsToEdit,
  valuesOfSite,
} from './siteSteps';

const Editor = ({site, customer, isGone}) => {
  const navigation = useNavigation();
  const save = useSave();
  const {country} = useBusiness();
  const sites = useRelated('sites', 'customerId', customer.id);
  const jobs = useRelated('jobs', 'customerId', customer.id);
  // A new site starts with the pin that was set on a job there.
  const [pin] = useState(() =>
    jobs
      .filter(job => site.address && isSamePlace(job.address, site.address))
      .map(pinOf)
      .find(Boolean),
  );

  const submit = async (values, {initialValues}) => {
    const {jobsFollow, ...typed} = values;
    if (!site.id || typed.address !== initialValues.address) {
      demandNewPlace(sites, typed, site.id);
    }
    await save(
      site.id
        ? stepsToEdit(site.id, jobs, initialValues, values)
        : stepsToAdd(customer.id, jobs, site.address, typed),
    );
    navigation.goBack();
  };

  return (
    <FormPage
      title={site.id ? 'Edit site' : 'New site'}
      subtitle={customer.name}
      initialValues={{
        ...valuesOfSite({...site, ...pin}, country),
        jobsFollow: true,
      }}
      stored={site.id && valuesOfSite(site, country)}
      schema={siteSchema}
      onSubmit={submit}>
      {isGone && <GoneBanner noun="site" />}
      <TextField
        name="address"
        label="Address"
        kind="name"
        autoFocus={!site.address}
      />
      {!!site.id && (
        <JobsFollow jobs={jobs.filter(job => job.siteId === site.id)} />
      )}
      <SiteFields />
      <PinFields height={220} />
    </FormPage>
  );
};

export const SiteForm = ({route: {params: {id, customerId, address} = {}}}) => {
  const stored = useRecord('sites', id);
  const site = useLastKnown(id, stored) ?? (!id && {customerId, address});
  const ownerId = site?.customerId;
  const customer = useLastKnown(ownerId, useRecord('customers', ownerId));
  return customer ? (
    <Editor key={id} {...{site, customer}} isGone={!!id && !stored} />
  ) : (
    <MissingRecord title="Site" />
  );
};
