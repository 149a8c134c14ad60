// Lists what saving will do: each time, who goes, and what it runs into.
import {memo, useState} from 'react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Button,
  Fact,
  Pill,
  Row,
  Stack,
  Text,
  TitledCard,
} from '~components/kit';
import {dayOf, formatDay} from '~domain/calendar/calendar';
import {peopleIn} from '~domain/schedule/wholeBooking';
import {dayText, timesText, whenText} from '~domain/schedule/wording';
import {useLayout} from '~hooks/useLayout';
import {useToday} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useBusiness} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';
import {ClashBanner, useClashText} from '../banners/ClashBanner';

const SHOWN_AT_FIRST = 10;
const SHOWN_AT_A_TAP = 60;

const clashCountOf = ({length}) => countOf(length, 'clash', 'clashes');

// Only what differs: the day, the hours, the people.
const formerText = (row, zone, namesOf) => {
  const [was] = row.were;
  const day = was && dayOf(was.startAt, zone);
  const parts = was && [
    day !== dayOf(row.startAt, zone) && dayText(day),
    timesText(was, zone) !== timesText(row, zone) && timesText(was, zone),
    namesOf(row.were) !== namesOf(row.visits) && namesOf(row.were),
  ];
  const text = parts?.filter(Boolean).join(', ');
  return text && `was ${text}`;
};

const PreviewRow = ({row}) => {
  const {timeZone: zone} = useBusiness();
  const today = useToday();
  const people = usePeople();
  const clashText = useClashText();
  const namesOf = visits =>
    peopleIn(visits)
      .map(id => people.get(id).name)
      .sort()
      .join(', ');
  return (
    <Stack gap={0} role="listitem">
      <Row wrap gap={6}>
        <Text variant="label">{whenText(row, zone, today)}</Text>
        {row.removed && <Pill label="Deleted" tone="danger" />}
        {dayOf(row.startAt, zone) < today && <Pill label="Past" />}
      </Row>
      <Text variant="small" color="muted">
        {[namesOf(row.visits), formerText(row, zone, namesOf)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {[...new Set(row.clashes.map(clashText))].map(text => (
        <Fact key={text} icon={TriangleAlert} color="warning">
          {text}
        </Fact>
      ))}
    </Stack>
  );
};

export const PlanPreview = memo(({preview: {rows, clashes, count}}) => {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const rest = rows.length - shown;
  const title = [
    count ? countOf(count, 'visit') : 'No visit changes',
    clashes.length > 0 && clashCountOf(clashes),
  ];
  return (
    <TitledCard title={title.filter(Boolean).join(', ')}>
      {count > 0 && (
        <Stack gap={8} role="list" aria-label="Preview">
          {rows.slice(0, shown).map(row => (
            <PreviewRow key={row.id} row={row} />
          ))}
        </Stack>
      )}
      {rest > 0 && (
        <Button
          variant="link"
          label={`Show ${Math.min(rest, SHOWN_AT_A_TAP)} more`}
          onPress={() => setShown(shown + SHOWN_AT_A_TAP)}
        />
      )}
    </TitledCard>
  );
});

// Pinned over the buttons, so that it is seen however long the list is.
export const PlanSummary = ({preview: {rows, clashes, count}}) => {
  const {timeZone} = useBusiness();
  // A phone on its side has room for one line.
  const isBrief = useLayout().short && count > 1;
  const counted = isBrief && clashes.length > 0;
  return (
    <>
      {!isBrief && <ClashBanner clashes={clashes} />}
      {count > 1 && (
        <Text
          variant="label"
          align="center"
          color={counted ? 'warning' : 'text'}>
          {count} visits, the last on{' '}
          {formatDay(dayOf(rows.at(-1).startAt, timeZone), 'ddd, MMM D, YYYY')}
          {counted && ` · ${clashCountOf(clashes)}`}
        </Text>
      )}
    </>
  );
};
