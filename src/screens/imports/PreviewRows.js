// What an import would do with each row of the file.
import {useMemo, useState} from 'react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Card, Chips, Fact, List, Pill, Row, Stack, Text} from '~components/kit';

const OUTCOMES = {
  added: {label: 'New', tone: 'success'},
  matched: {label: 'Matched', tone: 'info'},
  skipped: {label: 'Skipped', tone: 'warning'},
};

const FILTERS = [
  {value: 'all', label: 'All', keeps: () => true},
  ...Object.entries(OUTCOMES).map(([value, {label}]) => ({
    value,
    label,
    keeps: ({outcome}) => outcome === value,
  })),
  {
    value: 'check',
    label: 'To check',
    keeps: ({warnings}) => warnings.length > 0,
  },
];

const RowCard = ({row, name, outcome, reason, warnings}) => (
  <Card padding={12} gap={4}>
    <Row align="flex-start">
      <Stack grow gap={0}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="muted">
          {[`Row ${row}`, reason].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Pill {...OUTCOMES[outcome]} />
    </Row>
    <Fact icon={TriangleAlert} color="warning">
      {warnings.join('\n')}
    </Fact>
  </Card>
);

export const PreviewRows = ({rows, header}) => {
  const [chosen, setChosen] = useState('all');
  const options = useMemo(
    () =>
      FILTERS.map(({keeps, ...filter}) => {
        const kept = rows.filter(keeps);
        return {...filter, kept, count: kept.length};
      }).filter(({count}) => count > 0),
    [rows],
  );
  const shown = options.find(({value}) => value === chosen) ?? options[0];
  return (
    <List
      data={shown?.kept ?? []}
      gap={8}
      keyExtractor={({row}) => String(row)}
      renderRow={row => <RowCard {...row} />}
      header={
        <>
          {header}
          <Chips
            wrap
            label="Which rows"
            options={options}
            value={shown?.value}
            onChange={setChosen}
          />
        </>
      }
      empty={<Text color="muted">The file has no rows under its header.</Text>}
    />
  );
};
