// The editor's lines. A keystroke draws only its own line again.
import {memo, useCallback} from 'react';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {
  Button,
  Card,
  DecimalField,
  FormPart,
  IconButton,
  Row,
  Stack,
  Text,
  TextField,
  showToast,
  useForm,
  useSharedField,
} from '~components/kit';
import {LIMITS} from '~domain/limits';
import {useLayout} from '~hooks/useLayout';
import {useMoney} from '~hooks/useMoney';
import {editorLine, isBlankLine, lineTotalOf, mergeLines} from './invoiceForm';

// A browser's field does not grow by itself. This many letters fit a small phone's, once words wrap.
const ROW_LETTERS = 25;
const MOST_ROWS = 8;

const rowsFor = text =>
  Math.min(
    MOST_ROWS,
    text
      .split('\n')
      .reduce(
        (rows, {length}) => rows + (Math.ceil(length / ROW_LETTERS) || 1),
        0,
      ),
  );

const linesText = lines =>
  lines
    .map(line => `${line.qty} × ${line.unitPrice} ${line.description}`)
    .join('; ');

const Line = memo(({line, index, across, onRemove}) => {
  const money = useMoney();
  const name = `lines[${index}]`;
  const title = `Line ${index + 1}`;
  return (
    <Card label={title}>
      <Stack gap={8} style={across && ACROSS}>
        <TextField
          grow={across}
          name={`${name}.description`}
          label="Description"
          multiline
          autoFocus={line.added}
          rows={1}
          style={[SNUG, {minHeight: 24 + 24 * rowsFor(line.description)}]}
        />
        <Row align="flex-start" style={across && FIGURES}>
          <DecimalField grow name={`${name}.qty`} label="Quantity" />
          <DecimalField
            grow
            name={`${name}.unitPrice`}
            label="Unit price"
            places={2}
          />
        </Row>
      </Stack>
      <Row>
        {onRemove && (
          <IconButton
            icon={Trash}
            color="muted"
            label={`Remove line ${index + 1}`}
            onPress={() => onRemove(line, index)}
            style={TUCKED}
          />
        )}
        <Text grow variant="subheading" align="right">
          {money(lineTotalOf(line))}
        </Text>
      </Row>
    </Card>
  );
});

export const LineFields = () => {
  const {
    values: {lines},
    setFormikState,
  } = useForm();
  const {columns} = useLayout();
  useSharedField('lines', {
    label: 'Lines',
    textOf: linesText,
    merge: mergeLines,
  });
  const change = useCallback(
    edit =>
      setFormikState(state => ({
        ...state,
        values: {...state.values, lines: edit(state.values.lines)},
      })),
    [setFormikState],
  );
  const remove = useCallback(
    (line, index) => {
      change(all => all.filter(({key}) => key !== line.key));
      const putBack = () =>
        change(all => [
          ...all.slice(0, index),
          editorLine(line),
          ...all.slice(index),
        ]);
      if (!isBlankLine(line)) {
        showToast('Line removed', {action: {label: 'Undo', onPress: putBack}});
      }
    },
    [change],
  );
  const add = () => {
    const line = {...editorLine(), added: true};
    change(all => [...all, line]);
  };

  return (
    <>
      {lines.map((line, index) => (
        <FormPart key={line.key} names={[`lines[${index}]`]}>
          <Line
            line={line}
            index={index}
            across={columns > 1}
            onRemove={lines.length > 1 ? remove : null}
          />
        </FormPart>
      ))}
      {lines.length < LIMITS.invoiceLines && (
        <Button
          variant="outline"
          icon={Plus}
          label="Add a line"
          onPress={add}
        />
      )}
    </>
  );
};

const SNUG = {paddingTop: 10, paddingBottom: 10};
const ACROSS = {flexDirection: 'row', alignItems: 'flex-start'};
const FIGURES = {width: '46%'};
const TUCKED = {marginVertical: -8, marginLeft: -10};
