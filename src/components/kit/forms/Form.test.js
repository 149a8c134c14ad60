import {Keyboard, TextInput} from 'react-native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {object} from 'yup';
import {PhoneField} from '~components/customers/PhoneField';
import {amountField, textField} from '~domain/schemas/fields';
import {LookProvider} from '~theme';
import {readNotices} from '~utils/notices';
import {
  Form,
  FormFailure,
  OthersChangesNote,
  SubmitButton,
  useForm,
} from './Form';
import {DecimalField, TextField} from './typedFields';

jest.mock('~hooks/useRecords', () => ({useBusiness: () => ({country: 'US'})}));

const schema = object({
  name: textField().required('Enter a name.'),
  amount: amountField(),
});

const show = (onSubmit, rules = schema) =>
  render(
    <LookProvider>
      <Form
        initialValues={{name: 'Ada', amount: '', lines: [{qty: '1'}]}}
        schema={rules}
        onSubmit={onSubmit}>
        <TextField name="name" label="Name" />
        <DecimalField name="amount" label="Amount" places={2} />
        <DecimalField name="lines.0.qty" label="Quantity" />
        <DecimalField percent name="tax" label="Tax" />
        <FormFailure />
        <SubmitButton />
      </Form>
    </LookProvider>,
  );

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = name =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });

test.each([
  ['1,250.5', '1250.5', '1250.50'],
  ['$ 80', '80', '80.00'],
  ['123,00', '123.00', '123.00'],
])('reads %s as %s and shows %s', async (typed, saved, shown) => {
  const onSubmit = jest.fn();
  show(onSubmit);
  await type('Amount', typed);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(typed);
  expect(screen.getByText(`Read as ${shown}`)).toBeOnTheScreen();
  fireEvent(screen.getByLabelText('Amount'), 'blur');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(shown);
  await press('Save');
  expect(onSubmit.mock.calls[0][0].amount).toBe(saved);
});

test.each(['8,875 %', '8.875', '８．８７５'])(
  'reads the rate %s as 8.875',
  async typed => {
    show(jest.fn());
    await type('Tax', typed);
    fireEvent(screen.getByLabelText('Tax'), 'blur');
    expect(screen.getByLabelText('Tax')).toHaveDisplayValue('8.875');
  },
);

test('names bad input at its field and saves nothing', async () => {
  const onSubmit = jest.fn();
  show(onSubmit);
  await type('Name', ' ');
  await type('Amount', '12..5');
  await press('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number, like 12.50.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12..5');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('shows a problem that has no field on screen', async () => {
  show(jest.fn(), schema.shape({jobId: textField().required('Choose a job.')}));
  await press('Save');
  expect(screen.getByText('Choose a job.')).toBeOnTheScreen();
});

test('keeps the contents of a refused save, and retries it', async () => {
  const refusal = Object.assign(new Error('Not saved.'), {
    fields: {'lines[0].qty': 'Too many.'},
  });
  const onSubmit = jest.fn().mockRejectedValueOnce(refusal);
  show(onSubmit);
  await press('Save');
  await type('Name', 'Grace');
  expect(screen.getByText('Not saved.')).toBeOnTheScreen();
  expect(screen.getByText('Too many.')).toBeOnTheScreen();
  await type('Quantity', '2');
  expect(screen.queryByText('Too many.')).toBeNull();
  await press('Retry');
  expect(onSubmit.mock.calls[1][0]).toEqual({
    name: 'Grace',
    amount: '',
    lines: [{qty: '2'}],
  });
  expect(screen.queryByText('Not saved.')).toBeNull();
});

test('draws no field again when a save starts', async () => {
  const Field = jest.fn(() => useForm().values.name && null);
  const onSubmit = jest.fn(() => new Promise(() => {}));
  render(
    <LookProvider>
      <Form initialValues={{name: 'Ada'}} onSubmit={onSubmit}>
        <Field />
        <SubmitButton />
      </Form>
    </LookProvider>,
  );
  Field.mockClear();
  await press('Save');
  expect(onSubmit).toHaveBeenCalled();
  expect(Field).not.toHaveBeenCalled();
});

test('saves once when Save is pressed twice', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  show(onSubmit);
  await press('Save');
  await press('Save');
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('Enter moves to the next field, and puts the keyboard away after the last', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const {focus} = TextInput.prototype;
  show(jest.fn());
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  expect(focus.mock.contexts.at(-1).props['aria-label']).toBe('Amount');
  expect(dismiss).not.toHaveBeenCalled();
  fireEvent(screen.getByLabelText('Tax'), 'submitEditing');
  expect(dismiss).toHaveBeenCalled();
});

describe('while someone else edits the record', () => {
  const OPENED = {name: 'Ada', amount: '10.00', phone: '212-555-0100'};
  const open = () => {
    const onSubmit = jest.fn();
    const formOn = stored => (
      <LookProvider>
        <Form stored={stored} schema={schema} onSubmit={onSubmit}>
          <TextField name="name" label="Name" />
          <DecimalField name="amount" label="Amount" places={2} />
          <PhoneField name="phone" label="Phone" />
          <OthersChangesNote />
          <SubmitButton />
        </Form>
      </LookProvider>
    );
    render(formOn(OPENED));
    return {
      onSubmit,
      store: changes => screen.rerender(formOn({...OPENED, ...changes})),
    };
  };
  const answer = choice =>
    act(async () => readNotices().questions[0].answer(choice));

  test('their change to another field is taken in, and is not saved as mine', async () => {
    const {onSubmit, store} = open();
    await type('Name', 'Grace');
    store({amount: '25.00'});
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25.00');
    expect(screen.getByText(/Someone else changed/)).toBeOnTheScreen();
    await press('Save');
    expect(onSubmit.mock.calls[0]).toMatchObject([
      {name: 'Grace', amount: '25.00'},
      {initialValues: {name: 'Ada', amount: '25.00'}},
    ]);
  });

  test('a field that both changed is asked about before anything is saved', async () => {
    const {onSubmit, store} = open();
    await type('Name', 'Grace');
    store({name: 'Edith'});
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grace');
    await press('Save');
    expect(readNotices().questions).toMatchObject([
      {message: 'Theirs: Edith\nYours: Grace'},
    ]);
    await answer(null);
    await press('Save');
    expect(onSubmit).not.toHaveBeenCalled();
    await answer('mine');
    expect(onSubmit.mock.calls[0][0].name).toBe('Grace');
  });

  test.each([
    ['Phone', '212.555.0177', '(212) 555-0177', '212.555.0177'],
    ['Phone', '212.555.0177', '(212) 555-0100', '212.555.0177'],
    ['Phone', '2125550100', '(212) 555-0177', '(212) 555-0177'],
    ['Amount', '12', '12.00', '12'],
    ['Name', 'Grace ', 'Grace', 'Grace '],
  ])(
    'another spelling is not asked about: %s, typed as "%s" and saved as "%s"',
    async (label, mine, theirs, kept) => {
      const {onSubmit, store} = open();
      const name = label.toLowerCase();
      await type(label, mine);
      store({[name]: theirs});
      await press('Save');
      expect(onSubmit.mock.calls).toMatchObject([[{[name]: kept}, {}]]);
    },
  );

  test('choosing theirs shows it in the form first', async () => {
    const {onSubmit, store} = open();
    await type('Name', 'Grace');
    store({name: 'Edith'});
    await press('Save');
    await answer('theirs');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Edith');
    expect(onSubmit).not.toHaveBeenCalled();
    await press('Save');
    expect(onSubmit.mock.calls[0][0].name).toBe('Edith');
  });

  test('what was typed stays when the save stops at a question', async () => {
    const {onSubmit} = open();
    onSubmit.mockResolvedValue(false);
    await type('Name', 'Grace');
    await press('Save');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grace');
  });

  test('my own save, as the record spells it, is no news', async () => {
    const {onSubmit, store} = open();
    onSubmit.mockImplementation(async () => store({amount: '12.00'}));
    await type('Amount', '12');
    await press('Save');
    await press('Save');
    expect(onSubmit).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/Someone else changed/)).toBeNull();
  });
});
