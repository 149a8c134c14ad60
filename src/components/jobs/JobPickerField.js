// A form's choice of job. `none` words the option that sets it to null.
import {getIn} from 'formik';
import {PickerField, useForm} from '~components/kit';
import {useJobOptions} from './useJobOptions';

export const JobPickerField = ({
  name = 'jobId',
  label = 'Job',
  filter,
  first,
  none,
  ...picker
}) => {
  const chosen = getIn(useForm().values, name);
  return (
    <PickerField
      name={name}
      label={label}
      placeholder={none ?? 'Choose a job…'}
      options={useJobOptions({filter, first, chosen, none})}
      {...picker}
    />
  );
};
