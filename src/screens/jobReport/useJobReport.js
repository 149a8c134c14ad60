// A job's report on this device: what it may show, what is chosen, and its paper.
import {useMemo} from 'react';
import {chosenIdsOf, offeredFor} from '~domain/paper/reportContents';
import {REPORT_KINDS, reportPaper} from '~domain/paper/reportPaper';
import {useDevice} from '~hooks/useDevice';
import {useReadTables, useRelated} from '~hooks/useRecords';

export const useReportContents = job => {
  const documents = useRelated('documents', 'jobId', job?.id);
  const expenses = useRelated('expenses', 'jobId', job?.id);
  const wrapUps = useRelated('wrapUps', 'jobId', job?.id);
  return useMemo(() => {
    const offered = offeredFor({documents, expenses, wrapUps});
    return {offered, ids: job ? chosenIdsOf(job, offered) : []};
  }, [job, documents, expenses, wrapUps]);
};

// Gives `paperOf(job, ids)`.
export const useReportPaper = () => {
  const device = useDevice();
  const readTables = useReadTables();
  return (job, ids) => {
    const tables = readTables();
    const records = {
      job,
      business: tables.business.all[0],
      customer: tables.customers.get(job.customerId),
      site: tables.sites.get(job.siteId),
      members: tables.members.all,
    };
    for (const kind of REPORT_KINDS) {
      records[kind] = tables[kind].by('jobId', job.id);
    }
    return reportPaper(records, device.now(), ids);
  };
};
