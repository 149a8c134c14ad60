// An expense's amount and category, with its receipt and the ways to add one.
import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Receipt from 'lucide-react-native/icons/receipt';
import {Thumbnail} from '~components/documents/Thumbnail';
import {
  Button,
  ChoiceField,
  DecimalField,
  Fact,
  Row,
  Stack,
  Touch,
  useForm,
} from '~components/kit';
import {isPicture} from '~domain/documents/files';
import {EXPENSE_CATEGORY_NAMES} from '~domain/records/expenses/kind';
import {usePreview} from '~hooks/usePreview';

const CATEGORIES = Object.entries(EXPENSE_CATEGORY_NAMES).map(
  ([value, label]) => ({value, label}),
);

export const AmountAndReceipt = ({expense, receipt, held, draftKey}) => {
  const {values, setFieldValue} = useForm();
  const navigation = useNavigation();
  const preview = usePreview();
  const attach = source =>
    held.attach(source, {id: expense?.id, jobId: values.jobId, draftKey});
  const shown = held.file ?? receipt;
  const replaceable = !expense?.documentId || !!held.file;

  // As a change, so that leaving asks before the photo is dropped.
  const checksum = held.file?.checksum ?? null;
  useEffect(() => {
    if (checksum) {
      setFieldValue('checksum', checksum);
    }
  }, [checksum, setFieldValue]);

  return (
    <>
      <Row gap={12} align="flex-start">
        <Stack grow>
          <DecimalField
            name="amount"
            label="Amount"
            places={2}
            autoFocus={!expense}
          />
        </Stack>
        {shown && (
          <Touch
            label="See the receipt"
            onPress={() =>
              held.file
                ? preview({id: held.id, ...held.file})
                : navigation.navigate('Document', {id: receipt.id})
            }>
            <Thumbnail
              document={shown}
              size={76}
              words={!isPicture(shown) && 'Open'}
            />
          </Touch>
        )}
      </Row>
      <ChoiceField name="category" label="Category" options={CATEGORIES} />
      {!replaceable && !receipt && (
        <Fact icon={Receipt}>The office has added a receipt.</Fact>
      )}
      {replaceable && (
        <Row wrap>
          <Button
            grow
            variant="outline"
            icon={Camera}
            label={shown ? 'Retake' : 'Add receipt'}
            onPress={() => attach('camera')}
          />
          <Button
            grow
            variant="outline"
            icon={Paperclip}
            label="Pick a file"
            onPress={() => attach('files')}
          />
        </Row>
      )}
    </>
  );
};
