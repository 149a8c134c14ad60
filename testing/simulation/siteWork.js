// Simulated work on sites, checklists, wrap-ups and parts, in the form of work.js.
import {createStep, deleteStep, updateStep} from '~utils/steps';
import {words} from './typing';

const OUTCOMES = ['done', 'another_visit'];

// Each is too rare to need a weight of its own.
const oneOf =
  (...choices) =>
  scene =>
    scene.random.pick(choices)(scene);

const adding =
  (kind, fieldsOf) =>
  ({some, random, tables}) =>
    createStep(kind, {jobId: some('jobs').id, ...fieldsOf(random, tables)});

const editing =
  (kind, fieldsOf) =>
  ({some, random}) =>
    updateStep(kind, some(kind).id, fieldsOf(random));

const deleting =
  (...kinds) =>
  ({some, random}) => {
    const kind = random.pick(kinds);
    return deleteStep(kind, some(kind).id);
  };

export const FIELD_SITE_WORK = [
  [
    2,
    oneOf(
      adding('checklistItems', random => ({text: words(random)})),
      adding('wrapUps', random => ({outcome: random.pick(OUTCOMES)})),
      adding('parts', (random, {priceItems}) => ({
        name: words(random),
        quantity: '1.5',
        priceItemId: priceItems.all.at(-1)?.id,
      })),
    ),
  ],
  [
    2,
    oneOf(
      editing('checklistItems', random => ({done: random.chance(0.7)})),
      editing('wrapUps', random => ({note: words(random)})),
      editing('parts', random => ({quantity: random.pick(['2', '3'])})),
      deleting('checklistItems', 'wrapUps', 'parts'),
    ),
  ],
];

export const OFFICE_SITE_WORK = [
  [
    2,
    ({some, random}) => {
      const {id, customerId} = some('jobs');
      const site = createStep('sites', {customerId, address: words(random)});
      return [site, updateStep('jobs', id, {siteId: site.id})];
    },
  ],
  [
    2,
    oneOf(
      editing('sites', random => ({crewNotes: words(random)})),
      editing('sites', ({between}) => ({
        contactPhone: `212 555 0177 x${between(1, 3)}`,
      })),
      editing('wrapUps', () => ({dismissed: true})),
      ({random}) =>
        createStep('checklistTemplates', {
          name: words(random),
          items: words(random),
        }),
      editing('checklistTemplates', random => ({items: words(random)})),
      deleting('sites', 'checklistTemplates'),
    ),
  ],
  ...FIELD_SITE_WORK,
];
