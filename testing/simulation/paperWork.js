// Simulated work on logos, contact details and job reports, in the form of work.js.
import logo from '~domain/records/logos/sample';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';
import {words} from './typing';

const changeLogo = ({random, tables}) => {
  const made = createStep('logos', logo);
  if (random.chance(0.5)) {
    return made;
  }
  return [
    made,
    updateStep('business', tables.business.all[0].id, {logoId: made.id}),
  ];
};

const tidyLogo = ({some, random}) =>
  random.pick([
    updateStep('logos', some('logos').id, {name: words(random)}),
    deleteStep('logos', some('logos').id),
  ]);

const renameMember = ({some, random, me}) =>
  updateStep('members', random.pick([me, some('members')]).id, {
    name: words(random),
  });

const changeExtension = ({some, random}) =>
  updateStep('customers', some('customers').id, {
    phoneE164: `212 555 0142${random.pick(['', ' x7', ' ext. 204'])}`,
  });

const chooseForReport = ({some, tables}) => {
  const {id, jobId} = some(
    'documents',
    document => !!tables.jobs.get(document.jobId),
  );
  const {reportExceptions} = tables.jobs.get(jobId);
  return updateStep('jobs', jobId, {
    reportExceptions: [...new Set([...reportExceptions, id])],
  });
};

// With no photos, since the mail would wait for those that never leave a simulated phone.
const emailReport = ({some}) => {
  const {id, customerId} = some('jobs');
  return actionStep('jobs.emailReport', id, {
    email: 'reports@example.test, books@example.test',
    include: [],
    expectedCustomerId: customerId,
  });
};

export const PAPER_WORK = [
  [1, changeLogo],
  [1, scene => scene.random.pick([tidyLogo, renameMember])(scene)],
  [1, changeExtension],
  [1, chooseForReport],
  [1, emailReport],
];
