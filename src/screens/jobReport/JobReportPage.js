// Chooses what a job's report shows, and shares or emails it.
import {useState} from 'react';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share-2';
import {
  Banner,
  Button,
  Page,
  ProgressBar,
  Row,
  showingFailure,
} from '~components/kit';
import {DeliveryBanner} from '~components/paper/DeliveryNotice';
import {EmailSheet} from '~components/paper/EmailSheet';
import {MissingRecord} from '~components/records/MissingRecord';
import {exceptionsFor, MOST_REPORT_PHOTOS} from '~domain/paper/reportContents';
import {useAccount} from '~hooks/useAccount';
import {useRecordOrFetch} from '~hooks/useOlderRecords';
import {useRecord} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {useSharePaper} from '~hooks/useSharePaper';
import {actionStep, updateStep} from '~utils/steps';
import {ReportChoices} from './ReportChoices';
import {ReportSummary} from './ReportSummary';
import {chosenWordsOf} from './reportWords';
import {useReportContents, useReportPaper} from './useJobReport';

const DELIVERY_WORDS = {
  instead: 'Share the PDF instead.',
  dropped: 'The job went to another customer before this was emailed to',
};

const Report = ({job, customer}) => {
  const mayWrite = useAccount().canChange('runJobs');
  const save = useSave();
  const share = useSharePaper();
  const paperOf = useReportPaper();
  // The choice is kept on the job. While the business is read-only, it lasts for this screen.
  const [unsaved, setUnsaved] = useState();
  const {offered, ids: saved} = useReportContents(job);
  const ids = (!mayWrite && unsaved) || saved;
  const [photosDone, setPhotosDone] = useState(null);
  const [emailed, setEmailed] = useState(null);
  const photoCount = offered.photos.filter(({id}) => ids.includes(id)).length;
  const tooMany = photoCount > MOST_REPORT_PHOTOS;

  const choose = chosen =>
    mayWrite
      ? showingFailure(() =>
          save(
            updateStep('jobs', job.id, {
              reportExceptions: exceptionsFor(chosen, offered),
            }),
          ),
        )
      : setUnsaved(chosen);

  const sharePdf = async () => {
    setPhotosDone(0);
    try {
      await share(paperOf(job, ids), () => setPhotosDone(count => count + 1));
    } finally {
      setPhotosDone(null);
    }
  };

  // What is sent is what was chosen when the sheet opened.
  const startEmail = () => setEmailed(ids);
  const send = async ({keepAddress, ...mail}) => {
    await save([
      keepAddress && updateStep('customers', customer.id, {email: mail.email}),
      actionStep('jobs.emailReport', job.id, {
        ...mail,
        include: emailed,
        expectedCustomerId: customer.id,
      }),
    ]);
    setEmailed(null);
  };

  return (
    <Page
      scroll={false}
      title="Job report"
      subtitle={job.title}
      footer={
        <>
          {tooMany && (
            <Banner
              message={`A report holds at most ${MOST_REPORT_PHOTOS} photos. Leave some out.`}
            />
          )}
          {photosDone !== null && photoCount > 0 && (
            <ProgressBar
              label="Making the PDF"
              value={photosDone / photoCount}
            />
          )}
          <Row align="stretch">
            <Button
              grow={1}
              variant="outline"
              icon={Share}
              label="Share PDF"
              disabled={tooMany}
              onPress={sharePdf}
            />
            {mayWrite && (
              <Button
                grow={1}
                variant="main"
                icon={Mail}
                label="Email"
                disabled={tooMany}
                onPress={startEmail}
              />
            )}
          </Row>
        </>
      }>
      <ReportChoices
        {...{offered, ids}}
        onChange={choose}
        header={
          <>
            <DeliveryBanner
              record={{id: job.id, delivery: job.reportDelivery}}
              words={DELIVERY_WORDS}
              onEmail={mayWrite && startEmail}
            />
            <ReportSummary
              {...{job, customer}}
              signatures={offered.signatures}
            />
          </>
        }
      />
      {emailed && (
        <EmailSheet
          title="Email report"
          subtitle={[customer.name, chosenWordsOf(offered, emailed)]
            .filter(Boolean)
            .join(' · ')}
          customer={customer}
          delivery={job.reportDelivery}
          onSend={send}
          onClose={() => setEmailed(null)}
        />
      )}
    </Page>
  );
};

export const JobReportPage = ({route: {params}}) => {
  const {record: job, ...fetching} = useRecordOrFetch('jobs', params.id);
  const customer = useRecord('customers', job?.customerId);
  return customer ? (
    <Report {...{job, customer}} />
  ) : (
    <MissingRecord title="Job" {...fetching} />
  );
};
