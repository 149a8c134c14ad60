// The notes and photos that a job's report can show, to tick.
import Camera from 'lucide-react-native/icons/camera';
import {BlankState, Button, List, Row, Stack, Text} from '~components/kit';
import {useTextRoom} from '~hooks/useLayout';
import {DocumentCard, TileRow} from '../documents/DocumentMarks';
import {useTileGrid} from '../documents/useTileGrid';

const Heading = ({title, records, ids, onChange}) => {
  const own = records.map(({id}) => id);
  const others = ids.filter(id => !own.includes(id));
  const count = ids.length - others.length;
  const hasAll = count === own.length;
  const room = useTextRoom(90);
  return (
    <Row wrap>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      <Text style={room} variant="small" color="muted">
        {count} of {own.length} chosen
      </Text>
      <Button
        variant="link"
        label={hasAll ? 'Choose none' : 'Choose all'}
        aria-label={`Choose ${hasAll ? 'no' : 'all'} ${title.toLowerCase()}`}
        onPress={() => onChange(hasAll ? others : [...others, ...own])}
      />
    </Row>
  );
};

const rowsOf = ({notes, photos}, columns) =>
  [
    notes.length > 0 && {id: 'Notes', type: 'heading', records: notes},
    ...notes.map(note => ({
      id: note.id,
      type: 'note',
      note: {...note, kind: 'note'},
    })),
    photos.length > 0 && {id: 'Photos', type: 'heading', records: photos},
    ...Array.from({length: Math.ceil(photos.length / columns)}, (_, row) => ({
      id: `row ${row}`,
      type: 'photos',
      records: photos.slice(row * columns, (row + 1) * columns),
    })),
  ].filter(Boolean);

export const ReportChoices = ({offered, ids, onChange, header}) => {
  const {columns, onLayout} = useTileGrid();
  const isChosen = ({id}) => ids.includes(id);
  const toggle = ({id}) =>
    onChange(ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id]);
  const renderRow = ({id, type, records, note}) => {
    if (type === 'heading') {
      return <Heading title={id} {...{records, ids, onChange}} />;
    }
    return note ? (
      <DocumentCard document={note} chosen={isChosen(note)} onPress={toggle} />
    ) : (
      <TileRow documents={records} onPress={toggle} {...{columns, isChosen}} />
    );
  };
  return (
    <Stack grow gap={0} onLayout={onLayout}>
      <List
        gap={6}
        data={rowsOf(offered, columns)}
        getItemType={({type}) => type}
        empty={
          <BlankState
            icon={Camera}
            title="No photos or notes yet"
            message="Add them on the job, then choose here which the customer sees."
          />
        }
        {...{header, renderRow}}
      />
    </Stack>
  );
};
