// A discount or a deposit, typed as a percentage or as an amount: the values `<of>Pct` and `<of>Amount`.
import {useState} from 'react';
import {
  Chips,
  DecimalField,
  Row,
  Stack,
  useForm,
  useSharedField,
} from '~components/kit';
import {hasCents} from '~domain/money/money';
import {useLayout} from '~hooks/useLayout';
import {useBusiness} from '~hooks/useRecords';

export const ShareField = ({of, label, style, ...field}) => {
  const [percent, amount] = [`${of}Pct`, `${of}Amount`];
  const {values, setFieldValue} = useForm();
  const {currency} = useBusiness();
  const {fontScale} = useLayout();
  const [chosen, setChosen] = useState(percent);
  const name = [percent, amount].find(each => values[each]) ?? chosen;
  const isPercent = name === percent;
  useSharedField(isPercent ? amount : percent, {label, textOf: String});
  const switchTo = other => {
    setChosen(other);
    setFieldValue(name, '');
    setFieldValue(other, values[name]);
  };
  return (
    <Row align="flex-start" style={style}>
      <DecimalField
        grow
        name={name}
        label={label}
        percent={isPercent}
        places={!isPercent && hasCents(currency) ? 2 : 0}
        onChange={() => setChosen(name)}
        {...field}
      />
      <Stack style={{marginTop: 5 + LABEL_HEIGHT * fontScale}}>
        <Chips
          wrap
          label={`${label} in`}
          options={[
            {value: percent, label: '%'},
            {value: amount, label: currency},
          ]}
          value={name}
          onChange={switchTo}
        />
      </Stack>
    </Row>
  );
};

const LABEL_HEIGHT = 20;
