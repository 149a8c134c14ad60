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
  Text,
  TextField,
  useForm,
} from '~components/kit';
import {LIMITS} from '~domain/limits';
import {useMoney} from '~hooks/useMoney';
import {editorLine, lineTotalOf} from './invoiceForm';

const Line = memo(({line, index, onRemove}) => {
  const money = useMoney();
  const name = `lines[${index}]`;
  const title = `Line ${index + 1}`;
  const rows = Math.min(
    line.description.split('\n').length +
      Math.floor(line.description.length / 34),
    6,
  );
  return (
    <Card label={title}>
      <TextField
        name={`${name}.description`}
        label="Description"
        multiline
        autoFocus={line.added}
        rows={1}
        style={{minHeight: 26 + 22 * rows}}
      />
      <Row align="flex-start">
        <DecimalField grow name={`${name}.qty`} label="Quantity" />
        <DecimalField
          grow
          name={`${name}.unitPrice`}
          label="Unit price"
          places={2}
        />
      </Row>
      <Row>
        {onRemove && (
          <IconButton
            icon={Trash}
            color="muted"
            label={`Remove line ${index + 1}`}
            onPress={() => onRemove(line.key)}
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
  const change = useCallback(
    edit =>
      setFormikState(state => ({
        ...state,
        values: {...state.values, lines: edit(state.values.lines)},
      })),
    [setFormikState],
  );
  const remove = useCallback(
    key => change(all => all.filter(line => line.key !== key)),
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

const TUCKED = {marginVertical: -8, marginLeft: -10};
