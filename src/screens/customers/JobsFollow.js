// A job keeps its own address, so a customer's corrected one must be carried to it.
import {SwitchField, useForm} from '~components/kit';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {countOf} from '~utils/countOf';

// The open jobs that have the address which the form replaces, or none. Other sites stay.
export const jobsToFollow = (jobs, opened, values) => {
  const address = values.address.trim();
  return address && address !== opened.address
    ? jobs.filter(
        job => isOpenJob(job) && ['', opened.address].includes(job.address),
      )
    : [];
};

export const JobsFollow = ({jobs}) => {
  const {initialValues, values} = useForm();
  const following = jobsToFollow(jobs, initialValues, values);
  return (
    following.length > 0 && (
      <SwitchField
        name="jobsFollow"
        label={`Use it on ${countOf(following.length, 'open job')} too`}
        hint="The crew goes to the job's address."
      />
    )
  );
};
