// A page whose paper can be shared or emailed to a customer: a statement or a receipt.
import {useState} from 'react';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share-2';
import {Button, Page, Row} from '~components/kit';
import {DeliveryBanner} from '~components/paper/DeliveryNotice';
import {EmailSheet} from '~components/paper/EmailSheet';
import {useAccount} from '~hooks/useAccount';
import {useSave} from '~hooks/useSave';
import {useSharePaper} from '~hooks/useSharePaper';
import {updateStep} from '~utils/steps';

const WORDS = {
  instead: 'Share the PDF instead.',
  dropped: 'It was no longer true, so it was not emailed to',
};

// `paperOf()` gives the paper, and `stepOf(mail)` the step that emails it. Without one, its button
// is off. `mailed` is `{id, delivery}`, and `about` is said under the email's title.
export const PaperPage = ({
  title,
  about,
  customer,
  mailed,
  paperOf,
  stepOf,
  startsEmailing,
  children,
}) => {
  const mayWrite = useAccount().canChange('billing');
  const save = useSave();
  const share = useSharePaper();
  const [emailing, setEmailing] = useState(!!startsEmailing && mayWrite);
  const startEmail = () => setEmailing(true);

  const send = async ({keepAddress, ...mail}) => {
    await save([
      keepAddress && updateStep('customers', customer.id, {email: mail.email}),
      stepOf(mail),
    ]);
    setEmailing(false);
  };

  return (
    <Page
      title={title}
      subtitle={customer.name}
      maxWidth={720}
      footer={
        <Row align="stretch">
          <Button
            grow={1}
            variant="outline"
            icon={Share}
            label="Share PDF"
            disabled={!paperOf}
            onPress={() => share(paperOf())}
          />
          {mayWrite && (
            <Button
              grow={1}
              variant="main"
              icon={Mail}
              label="Email"
              disabled={!stepOf}
              onPress={startEmail}
            />
          )}
        </Row>
      }>
      <DeliveryBanner
        record={mailed}
        words={WORDS}
        onEmail={mayWrite && stepOf && startEmail}
      />
      {children}
      {emailing && (
        <EmailSheet
          title={`Email ${title.toLowerCase()}`}
          subtitle={about}
          customer={customer}
          delivery={mailed.delivery}
          onSend={send}
          onClose={() => setEmailing(false)}
        />
      )}
    </Page>
  );
};
