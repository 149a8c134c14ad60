// The latest imports, each with its Undo.
import {
  Button,
  ListRow,
  Pill,
  ProgressBar,
  Text,
  TitledCard,
} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {useBusiness} from '~hooks/useRecords';
import {additionsOf} from './importWords';
import {useUndoImport} from './useUndoImport';

export const EarlierImports = ({imports, editable}) => {
  const {timeZone} = useBusiness();
  const undo = useUndoImport();

  const endOf = made => {
    if (made.state === 'undone') {
      return <Pill label="Undone" />;
    }
    return (
      editable &&
      made.state !== 'running' && (
        <Button variant="outline" label="Undo" onPress={() => undo(made)} />
      )
    );
  };

  return (
    imports.length > 0 && (
      <TitledCard title="Earlier imports" gap={6}>
        {imports.map(made => (
          <ListRow
            key={made.id}
            title={additionsOf(made)}
            subtitle={`${made.fileName} · ${formatInstant(made.createdAt, timeZone, 'MMM D, h:mm A')}`}
            right={endOf(made)}>
            {made.state === 'running' && (
              <ProgressBar
                label="Saved so far"
                value={made.saved / made.records}
              />
            )}
            {made.state === 'stopped' && (
              <Text variant="small" color="warning">
                It stopped part-way. Import the same file again to finish.
              </Text>
            )}
          </ListRow>
        ))}
      </TitledCard>
    )
  );
};
