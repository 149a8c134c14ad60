// A form as a whole screen or as a sheet. Both ask before dropping what was typed.
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {confirmAction} from '~utils/notices';
import {Button} from '../Button';
import {Row} from '../layout';
import {Page} from '../Page';
import {Sheet} from '../Sheet';
import {Form, FormFailure, SubmitButton, useForm} from './Form';

const agreesToDiscard = () =>
  confirmAction({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });

const FormActions = ({submitLabel, extraActions = [], summary, onCancel}) => {
  const extras = extraActions.filter(Boolean);
  return (
    <>
      <FormFailure />
      {summary}
      {extras.length > 0 && (
        <Row wrap>
          {extras.map(action => (
            <SubmitButton
              key={action.label}
              grow
              variant="outline"
              {...action}
            />
          ))}
        </Row>
      )}
      <Row align="stretch">
        <Button
          grow={1}
          variant="outline"
          label="Cancel"
          onPress={() => {
            onCancel();
          }}
        />
        <SubmitButton grow={2} label={submitLabel} />
      </Row>
    </>
  );
};

const GuardedPage = ({
  submitLabel,
  extraActions,
  summary,
  onCancel,
  ...page
}) => {
  const navigation = useNavigation();
  const {dirty, savingNow} = useForm();

  // A screen usually leaves from inside onSubmit, and that needs no question.
  usePreventRemove(dirty, async ({data}) => {
    if (savingNow.current || (await agreesToDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Page
      maxWidth={640}
      cloud={false}
      {...page}
      footer={
        <FormActions
          {...{submitLabel, extraActions, summary}}
          onCancel={onCancel ?? navigation.goBack}
        />
      }
    />
  );
};

const GuardedSheet = ({
  submitLabel,
  extraActions,
  summary,
  onClose,
  ...sheet
}) => {
  const {dirty} = useForm();
  const close = async () => {
    if (!dirty || (await agreesToDiscard())) {
      onClose();
    }
  };
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <FormActions
          {...{submitLabel, extraActions, summary}}
          onCancel={close}
        />
      }
    />
  );
};

const FormIn = ({
  frame: Frame,
  initialValues,
  schema,
  prepare,
  onSubmit,
  children,
  ...rest
}) => (
  <Form {...{initialValues, schema, prepare, onSubmit}}>
    {form => (
      <Frame {...rest}>
        {typeof children === 'function' ? children(form) : children}
      </Frame>
    )}
  </Form>
);

export const FormPage = props => <FormIn frame={GuardedPage} {...props} />;

export const FormSheet = ({open = true, ...props}) =>
  open && <FormIn frame={GuardedSheet} {...props} />;
