// What a customer signs under, and what makes the signature whole.
import {hasLine} from '~components/signature/strokes';
import {signaturePathField} from '~domain/documents/signatures';
import {inListOrder} from '~domain/jobs/checklist';
import {latestFirst} from '~domain/jobs/wrapUps';
import {schemaOf} from '~domain/records/operations';
import {recordOf} from '~domain/schemas/fields';

const {signedBy, body} = schemaOf('documents.create').fields;

export const signSchema = recordOf({
  summary: body.required('Say what is being signed for.'),
  signedBy: signedBy.required('Enter the name of who is signing.'),
  path: signaturePathField().test('is signed', 'Sign in the box.', path =>
    hasLine(path ?? ''),
  ),
});

const listed = (heading, lines) =>
  lines.length > 0 && `${heading}: ${lines.join('; ')}`;

// Wrap-up notes stay out: they were written for the office.
export const signValues = (job, {sites, customers, checklistItems, parts}) => {
  const items = inListOrder(checklistItems.by('jobId', job.id));
  const texts = done =>
    items.filter(item => item.done === done).map(({text}) => text);
  const used = latestFirst(parts.by('jobId', job.id)).reverse();
  return {
    summary: [
      [job.title, job.address].filter(Boolean).join(' at '),
      listed('Done', texts(true)),
      listed('Not done', texts(false)),
      listed(
        'Parts',
        used.map(({name, quantity}) => `${quantity} × ${name}`),
      ),
    ]
      .filter(Boolean)
      .join('\n'),
    signedBy:
      sites.get(job.siteId)?.contactName ||
      (customers.get(job.customerId)?.name ?? ''),
    path: '',
  };
};
