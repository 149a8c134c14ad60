// The customer signs for the work. The phone is in their hands, so it shows nothing else.
import {useRef, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {
  FormPage,
  Stack,
  Text,
  TextField,
  TitledCard,
  useForm,
} from '~components/kit';
import {FoundToEdit} from '~components/records/Found';
import {SignatureField} from '~components/signature/SignatureField';
import {useLayout} from '~hooks/useLayout';
import {useBusiness, useReadTables} from '~hooks/useRecords';
import {signSchema, signValues} from './signForm';
import {useSigning} from './useSigning';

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
    <TitledCard
      title="The work"
      gap={4}
      link={{label: 'Reword', onPress: () => setEditing(true)}}>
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
  const {short} = useLayout();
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
      <Stack style={short && SIDE_BY_SIDE}>
        <Stack style={short && WORDS}>
          <Summary />
          <TextField name="signedBy" label="Name" kind="name" />
        </Stack>
        <Stack style={short && PAD}>
          <SignatureField
            name="path"
            padRef={pad}
            hint="Once saved, it cannot be changed."
          />
        </Stack>
      </Stack>
    </FormPage>
  );
};

export const SignPage = ({route: {params}}) => (
  <FoundToEdit kind="jobs" id={params.jobId}>
    {job => <Signing job={job} />}
  </FoundToEdit>
);

const ROOMY = {minHeight: 140};
// People turn a phone to sign, and under the words the pad would be out of sight.
const SIDE_BY_SIDE = {flexDirection: 'row', alignItems: 'flex-start'};
const WORDS = {flex: 2};
const PAD = {flex: 3};
