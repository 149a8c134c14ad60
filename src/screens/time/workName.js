// What a time entry is for. A technician keeps their time on a job that they have left.
export const GENERAL_TIME = 'General time';

export const workName = (jobId, jobs) =>
  jobId ? (jobs.get(jobId)?.title ?? 'An earlier job') : GENERAL_TIME;
