// Adds more visits to the end of a series.
import {FormSheet} from '~components/kit';
import {
  nextRepeat,
  repeatsFrom,
  visitsOfSeries,
} from '~domain/schedule/repeats';
import {dayText, repeatText} from '~domain/schedule/wording';
import {recordOf} from '~domain/schemas/fields';
import {useToday} from '~hooks/useNow';
import {useBusiness} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {SeriesEndFields} from '../form/RepeatFields';
import {seriesEndShape} from '../form/visitValues';
import {useVisitWrites} from '../useVisitWrites';

export const ExtendSheet = ({last, onClose}) => {
  const {timeZone} = useBusiness();
  const write = useVisitWrites();
  const first = nextRepeat(last, useToday());
  const schema = values => recordOf(seriesEndShape(values, first));
  const count = String(repeatsFrom(first, {count: 6}).length);

  const extend = async values => {
    const repeats = repeatsFrom(first, schema(values).cast(values));
    const add = visitsOfSeries(last, repeats, timeZone);
    await write({add}, `${countOf(add.length, 'visit')} added`);
    onClose();
  };

  return (
    <FormSheet
      title="Extend the series"
      subtitle={`${repeatText(first)}, going on from ${dayText(first.day)}`}
      initialValues={{ends: 'count', count, until: ''}}
      schema={schema}
      submitLabel="Extend"
      onSubmit={extend}
      onClose={onClose}>
      <SeriesEndFields />
    </FormSheet>
  );
};
