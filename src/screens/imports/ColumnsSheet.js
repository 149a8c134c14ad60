// Shows what each of a file's columns is taken for, and lets the user correct it.
import {useState} from 'react';
import {
  Button,
  ListRow,
  PickerPanel,
  Sheet,
  Stack,
  Text,
} from '~components/kit';
import {
  IMPORT_KINDS,
  labelOfField,
  SITE_PARTS,
  siteField,
  siteOfField,
} from '~domain/imports/importKinds';

const LEFT_OUT = 'Leave out';

// The kind's fields, those of each site in the file, and those of one more site.
const optionsFor = (kind, columns) => {
  const {fields, hasSites} = IMPORT_KINDS[kind];
  const sites = hasSites
    ? Math.max(...columns.map(({field}) => siteOfField(field))) + 1
    : 0;
  const ofSites = Array.from({length: sites}, (_, index) =>
    Object.keys(SITE_PARTS).map(part => siteField(index + 1, part)),
  );
  return [null, ...Object.keys(fields), ...ofSites.flat()].map(value => ({
    value,
    label: labelOfField(kind, value) || LEFT_OUT,
  }));
};

// `onDone` gets the changes, as fields by column name.
export const ColumnsSheet = ({kind, columns: matched, onDone}) => {
  const [changes, setChanges] = useState({});
  const [picking, setPicking] = useState(null);
  const columns = matched.map(column =>
    Object.hasOwn(changes, column.name)
      ? {...column, field: changes[column.name]}
      : column,
  );
  const done = () => onDone(changes);
  return (
    <Sheet
      title="Columns"
      subtitle="Tap one to change what it holds"
      onClose={done}
      footer={<Button label="Done" onPress={done} />}>
      <Stack gap={4}>
        {columns.map(column => (
          <ListRow
            key={column.name}
            title={column.name}
            subtitle={column.sample.split('\n')[0] || 'Empty'}
            chevron
            right={
              <Text
                variant="label"
                align="right"
                color={column.field ? 'text' : 'muted'}
                style={FIELD}>
                {labelOfField(kind, column.field) || LEFT_OUT}
              </Text>
            }
            onPress={() => setPicking(column)}
          />
        ))}
      </Stack>
      {picking && (
        <PickerPanel
          title={picking.name}
          options={optionsFor(kind, columns)}
          value={picking.field}
          onChange={field => setChanges({...changes, [picking.name]: field})}
          onClose={() => setPicking(null)}
        />
      )}
    </Sheet>
  );
};

const FIELD = {maxWidth: '40%'};
