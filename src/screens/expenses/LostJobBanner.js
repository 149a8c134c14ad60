// For an expense that is still to be added: takes a job that has gone out of `jobId`, and says so.
import {useEffect, useState} from 'react';
import SearchX from 'lucide-react-native/icons/search-x';
import {Banner, useForm} from '~components/kit';
import {useRecord} from '~hooks/useRecords';

export const LostJobBanner = () => {
  const {values, setFieldValue} = useForm();
  const isLost = !useRecord('jobs', values.jobId) && !!values.jobId;
  const [wasLost, setWasLost] = useState(false);
  if (isLost && !wasLost) {
    setWasLost(true);
  }
  useEffect(() => {
    if (isLost) {
      setFieldValue('jobId', null);
    }
  }, [isLost, setFieldValue]);
  return (
    wasLost &&
    !values.jobId && (
      <Banner
        icon={SearchX}
        message="Its job has gone. Choose another below, or save it with no job."
      />
    )
  );
};
