// Who to ask for at a site, and how to get in.
import {PhoneField} from '~components/customers/PhoneField';
import {TextField} from '~components/kit';

export const SiteFields = () => (
  <>
    <TextField
      name="contactName"
      label="Contact on site"
      kind="name"
      hint="A tenant or a caretaker, if that is not the customer."
    />
    <PhoneField name="contactPhone" label="Contact's phone" />
    <TextField
      multiline
      name="crewNotes"
      label="Notes for the crew"
      placeholder="Lockbox, parking, pets, where the shutoff is"
      hint="Everyone with a job here can read this."
    />
  </>
);
