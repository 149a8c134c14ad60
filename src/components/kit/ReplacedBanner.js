// Says, on whichever screen is open, that a value lost when two edits met.
import {useState} from 'react';
import Users from 'lucide-react-native/icons/users';
import {
  useNoticeAnswers,
  useNoticeWords,
  useReplacedValues,
} from '~hooks/useReplacedValues';
import {PageBanner} from './PageBanner';
import {ReplacedSheet} from './ReplacedSheet';

// Longer values are read, and answered, in the sheet.
const LONGEST_VALUES = 110;

const valuesText = ({fields, lostLabel}) =>
  fields
    .filter(({lost, now}) => lost !== now)
    .map(
      ({label, lost, now}) => `${label} now: “${now}”. ${lostLabel} “${lost}”.`,
    )
    .join(' ');

const News = ({notices}) => {
  const [isReviewing, setReviewing] = useState(false);
  const {close, putBack} = useNoticeAnswers();
  const [first, ...others] = notices;
  const words = useNoticeWords(first);
  const values = valuesText(words);
  const told = `${words.title}: ${words.story}`;
  const isShownWhole =
    !others.length && words.mayPutBack && values.length <= LONGEST_VALUES;
  return (
    <>
      {isShownWhole ? (
        <PageBanner
          icon={Users}
          message={`${told} ${values}`}
          action={{label: 'Put it back', onPress: () => putBack(first)}}
          onClose={() => close(notices)}
        />
      ) : (
        <PageBanner
          icon={Users}
          message={
            others.length ? `${told} ${others.length} more like it.` : told
          }
          action={{label: 'Review', onPress: () => setReviewing(true)}}
        />
      )}
      {isReviewing && (
        <ReplacedSheet notices={notices} onClose={() => setReviewing(false)} />
      )}
    </>
  );
};

export const ReplacedBanner = () => {
  const notices = useReplacedValues();
  return notices.length > 0 && <News notices={notices} />;
};
