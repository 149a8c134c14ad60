// The customer signs for the work. The phone is in their hands, so it shows nothing else.
import {useRef, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {FormPage, Text, TextField, TitledCard, useForm} from '~components/kit';
import {FoundToEdit} from '~components/records/Found';
import {SignatureField} from '~components/signature/SignatureField';
import {useBusiness, useReadTables} from '~hooks/useRecords';
import {useSigning} from '~hooks/useSigning';
import {signSchema, signValues} from './signForm';

// A signature is for the words that were above it, so changing them clears it.
const Summary = () => {
  const {values, setFieldValue} = useForm();
  const [editing, setEditing] = useState(false);
  return editing ? (
    <TextField
      multiline
      autoFocus
      name="summary"
      label="The work"
      style={ROOMY}
      onChange={() => setFieldValue('path', '')}
    />
  ) : (
    <TitledCard title="The work" gap={4} link={{label: 'Reword', onPress: () => setEditing(true)}}>
      {values.summary.split('\n').map((line, index) => (
        <Text key={index} variant={index ? 'body' : 'strong'}>
          {line}
        </Text>
      ))}
    </TitledCard>
  );
};

const Signing = ({job}) => {
  const navigation = useNavigation();
  const business = useBusiness();
  const readTables = useReadTables();
  const sign = useSigning();
  const pad = useRef(null);
  const [opening] = useState(() => signValues(job, readTables()));

  const submit = async ({summary, signedBy}) => {
    const png = await pad.current.toPng();
    await sign({jobId: job.id, summary, signedBy, png});
    navigation.goBack();
  };

  return (
    <FormPage
      title="Sign for the work"
      subtitle={business.name}
      banners={false}
      initialValues={opening}
      schema={signSchema}
      submitLabel="Save signature"
      discardMessage="The signature has not been saved."
      onSubmit={submit}>
      <Summary />
      <TextField name="signedBy" label="Name" kind="name" />
      <SignatureField name="path" padRef={pad} hint="Once saved, it cannot be changed." />
    </FormPage>
  );
};

export const SignPage = ({route: {params}}) => (
  <FoundToEdit kind="jobs" id={params.jobId}>
    {job => <Signing job={job} />}
  </FoundToEdit>
);

const ROOMY = {minHeight: 140};
