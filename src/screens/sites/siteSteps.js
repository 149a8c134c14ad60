// The site form's values and steps. Open jobs at a site go along with it.
import {coordinatesOf, pinFrom} from '~components/jobs/PinFields';
import {formatPhone} from '~domain/contacts/phoneNumbers';
import {pinSchema} from '~domain/jobs/coordinates';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {isSamePlace} from '~domain/jobs/places';
import {schemaOf} from '~domain/records/operations';
import {fieldRefusal} from '~domain/refusals';
import {jobsToFollow} from '~screens/customers/JobsFollow';
import {createStep, editStep, ifUnchanged, updateStep} from '~utils/steps';

export const siteSchema = schemaOf('sites.create')
  .omit(['customerId', 'latitude', 'longitude'])
  .concat(pinSchema);

export const valuesOfSite = (site, country) => ({
  address: site.address ?? '',
  contactName: site.contactName ?? '',
  contactPhone: site.contactPhone
    ? formatPhone(site.contactPhone, country)
    : '',
  crewNotes: site.crewNotes ?? '',
  coordinates: coordinatesOf({latitude: null, ...site}),
});

export const demandNewPlace = (sites, {address}, ownId) => {
  if (
    sites.some(each => each.id !== ownId && isSamePlace(each.address, address))
  ) {
    throw fieldRefusal('address', 'This customer already has a site there.');
  }
};

// `from` is the address that the form opened with, which may since have been tidied.
export const stepsToAdd = (
  customerId,
  jobs,
  from,
  {coordinates, ...values},
) => {
  const site = createStep('sites', {
    customerId,
    ...values,
    ...pinFrom(coordinates),
  });
  const isThere = job =>
    [from, values.address].some(each => each && isSamePlace(job.address, each));
  return [
    site,
    ...jobs
      .filter(job => isOpenJob(job) && !job.siteId && isThere(job))
      .map(job => ifUnchanged(updateStep('jobs', job.id, {siteId: site.id}))),
  ];
};

// A job that was given an address or a pin of its own keeps it.
export const stepsToEdit = (
  id,
  jobs,
  opened,
  {coordinates, jobsFollow, ...values},
) => {
  const pin = coordinates !== opened.coordinates && pinFrom(coordinates);
  const edit = editStep('sites', id, opened, values);
  const here = jobs.filter(job => isOpenJob(job) && job.siteId === id);
  const following = jobsFollow ? jobsToFollow(here, opened, values) : [];
  const repinned = here.filter(
    job => pin && ['', opened.coordinates].includes(coordinatesOf(job)),
  );
  const change = fields => job =>
    ifUnchanged(updateStep('jobs', job.id, fields));
  return [
    pin ? updateStep('sites', id, {...edit?.body, ...pin}) : edit,
    ...following.map(change({address: values.address})),
    ...repinned.map(change(pin)),
  ];
};
