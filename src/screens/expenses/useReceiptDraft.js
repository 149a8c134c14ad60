// Keeps the expense form's values on disk beside its unsaved receipt, and brings them back.
import {useEffect} from 'react';
import {useForm} from '~components/kit';

// A correction keeps only its changes, so that it never undoes someone else's.
const changesIn = (values, opened) =>
  Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== opened[field]),
  );

export const useReceiptDraft = (held, {isEdit}) => {
  const {values, initialValues, setValues, setFieldValue} = useForm();
  const {typed, keepTyped} = held;
  const checksum = held.file?.checksum;

  useEffect(() => {
    setValues(opened => ({...opened, ...typed}));
  }, [typed, setValues]);

  // As a change, so that leaving asks before the photo is dropped.
  useEffect(() => {
    if (checksum) {
      setFieldValue('checksum', checksum);
    }
  }, [checksum, setFieldValue]);

  useEffect(() => {
    if (values.checksum) {
      keepTyped(isEdit ? changesIn(values, initialValues) : values);
    }
  }, [values, initialValues, isEdit, keepTyped]);
};
