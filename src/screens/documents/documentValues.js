// What the document form holds.
import {schemaOf} from '~domain/records/operations';

export const noteSchema = schemaOf('documents.update').shape({
  body: schemaOf('documents.update').fields.body.required('Write the note.'),
});

export const documentValues = ({title, body, caption, label, officeOnly}) => ({
  title: title ?? '',
  body: body ?? '',
  caption: caption ?? '',
  label: label ?? '',
  officeOnly: !!officeOnly,
});
