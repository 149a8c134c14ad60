import {KINDS} from '~domain/records/kinds';
import {createStep, deleteStep, updateStep} from '~utils/steps';
import {SAMPLED_KINDS} from '../../testing/kindSamples';
import {wordsFor} from './writeWording';

const wordsOf = step =>
  wordsFor({at: '2027-03-09T14:00:00.000Z', steps: [step]});

test.each(SAMPLED_KINDS)(
  'writes to %s are put into words, with each labelled field',
  kind => {
    const sample = require(`../../domain/records/${kind}/sample`).default;
    const {fields} = KINDS[kind];
    const labels = Object.keys(sample)
      .filter(name => sample[name] !== fields[name].default)
      .map(name => fields[name].label)
      .filter(Boolean);
    const {title, details} = wordsOf(createStep(kind, sample));
    expect(title).not.toMatch(/cannot read|undefined/);
    expect(details.map(([label]) => label).sort()).toEqual(labels.sort());
    expect(wordsOf(updateStep(kind, 'id', {})).title).toMatch(/^Change to \w/);
    expect(wordsOf(deleteStep(kind, 'id', {})).title).toMatch(/^Delete \w/);
  },
);

test('a kind with no wording of its own is named by its noun and its name', () => {
  const step = createStep('priceItems', {
    name: 'Copper wire',
    unitPrice: '0.2185',
  });
  expect(wordsOf(step)).toMatchObject({
    title: 'New price item Copper wire',
    details: [
      ['Name', 'Copper wire'],
      ['Price', '$0.2185'],
    ],
  });
});
