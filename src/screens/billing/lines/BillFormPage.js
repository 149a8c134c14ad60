// The frame of an invoice's or a quote's editor. The footer has only the total and the main action.
import {
  formContents,
  FormPage,
  OtherSubmits,
  Stack,
  SubmitButton,
  Text,
  useForm,
} from '~components/kit';
import {useMoney} from '~hooks/useMoney';

const Amount = ({totalOf}) => useMoney()(totalOf(useForm().values));

const RunningTotal = ({totalOf}) => (
  <Stack gap={0} style={TOTAL}>
    <Text variant="caption" color="muted">
      Total
    </Text>
    <Text variant="subheading" maxFontSizeMultiplier={1.5}>
      <Amount totalOf={totalOf} />
    </Text>
  </Stack>
);

// Takes FormPage's props, and `totalOf(values)`. Save draft submits with the intent 'draft'.
// `otherActions` are `[{label, icon, intent}]`, and end the form.
export const BillFormPage = ({
  totalOf,
  otherActions = [],
  children,
  ...page
}) => (
  <FormPage
    actions={
      <SubmitButton variant="header" label="Save draft" intent="draft" />
    }
    besideSubmit={<RunningTotal totalOf={totalOf} />}
    {...page}>
    {formContents(children)}
    <OtherSubmits actions={otherActions} />
  </FormPage>
);

// With large text the button's words wrap, and the amount stays whole.
const TOTAL = {flexGrow: 1, maxWidth: '60%', justifyContent: 'center'};
