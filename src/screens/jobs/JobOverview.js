// A job's first tab.
import {Card, Text} from '~components/kit';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {JobTabBody} from '~components/jobs/JobTabBody';

export const JobOverview = ({job}) => (
  <JobTabBody>
    <Card>
      <Text variant="subheading">{job.title}</Text>
      <JobStatusPill job={job} />
    </Card>
  </JobTabBody>
);
