// What the document form holds.
import {documentEditSchema} from '~domain/schemas/documents';

export const noteSchema = documentEditSchema.shape({
  body: documentEditSchema.fields.body.required('Write the note.'),
});

export const documentValues = ({title, body, caption, label, officeOnly}) => ({
  title: title ?? '',
  body: body ?? '',
  caption: caption ?? '',
  label: label ?? '',
  officeOnly: !!officeOnly,
});
