// A job's quotes: on its Billing tab, and as the next step on its Overview.
import {useCallback, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import {Button, Row} from '~components/kit';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {isAccepted, isUnanswered} from '~domain/quotes/standing';
import {useAccount} from '~hooks/useAccount';
import {useRelated} from '~hooks/useRecords';
import {newestFirst} from '~utils/invoiceLists';
import {DepositSheet, useDepositRoom} from './DepositSheet';
import {QuoteCard} from './QuoteCard';
import {useDepositStep} from './useDepositStep';

const QuoteCards = ({quotes}) => {
  const {navigate} = useNavigation();
  const open = useCallback(id => navigate('Quote', {id}), [navigate]);
  return newestFirst(quotes).map(quote => (
    <QuoteCard key={quote.id} onJob record={quote} onOpen={open} />
  ));
};

const WriteButton = ({job, quotes, ...button}) => {
  const {navigate} = useNavigation();
  return (
    <Button
      variant="outline"
      icon={FilePlus}
      label={quotes.some(isAccepted) ? 'Quote extra work' : 'Write a quote'}
      onPress={() => navigate('QuoteEditor', {jobId: job.id})}
      {...button}
    />
  );
};

export const JobQuotes = ({job}) => {
  const quotes = useRelated('quotes', 'jobId', job.id);
  const editable = useAccount().canChange('billing');
  const room = useDepositRoom(job);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <QuoteCards quotes={quotes} />
      {editable && job.status !== 'cancelled' && (
        <Row wrap>
          <WriteButton grow icon={null} {...{job, quotes}} />
          {!!room && isOpenJob(job) && (
            <Button
              grow
              variant="outline"
              label="Invoice a deposit"
              onPress={() => setIsAsking(true)}
            />
          )}
        </Row>
      )}
      {isAsking && !!room && (
        <DepositSheet {...{job, room}} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
};

// For those who may change a job's billing.
export const QuoteStep = ({job}) => {
  const quotes = useRelated('quotes', 'jobId', job.id);
  const deposit = useDepositStep(job);
  const open = quotes.filter(
    quote => quote.status === 'draft' || isUnanswered(quote),
  );
  return (
    <>
      <QuoteCards quotes={open} />
      {deposit && <Button variant="outline" {...deposit} />}
      {job.status === 'lead' && !open.length && !quotes.some(isAccepted) && (
        <WriteButton {...{job, quotes}} />
      )}
    </>
  );
};
