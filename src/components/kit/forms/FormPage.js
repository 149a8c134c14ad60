// A form as a whole screen or as a sheet. Both ask before dropping what was typed.
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useReloadGuard} from '~hooks/useNewBuild';
import {confirmAction, showingFailure} from '~utils/notices';
import {Button} from '../Button';
import {Row} from '../layout';
import {Page} from '../Page';
import {Sheet} from '../Sheet';
import {
  Form,
  formContents,
  FormFailure,
  OthersChangesNote,
  SubmitButton,
  useForm,
} from './Form';

const agreesToDiscard = (message = 'What you typed has not been saved.') =>
  confirmAction({
    title: 'Discard your changes?',
    message,
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });

// Further ways to submit a form, each with its `intent`.
export const OtherSubmits = ({actions}) =>
  actions.some(Boolean) && (
    <Row wrap>
      {actions.filter(Boolean).map(action => (
        <SubmitButton key={action.label} grow variant="outline" {...action} />
      ))}
    </Row>
  );

// `besideSubmit` takes Cancel's place, which leaves Back as the way out.
const FormActions = ({
  submitLabel,
  submitVariant,
  extraActions = [],
  summary,
  besideSubmit,
  onCancel,
}) => {
  return (
    <>
      <OthersChangesNote />
      <FormFailure />
      {summary}
      <OtherSubmits actions={extraActions} />
      <Row align="stretch">
        {besideSubmit ?? (
          <Button
            grow={1}
            variant="outline"
            label="Cancel"
            onPress={() => {
              onCancel();
            }}
          />
        )}
        <SubmitButton
          grow={besideSubmit ? true : 2}
          label={submitLabel}
          variant={submitVariant ?? 'main'}
        />
      </Row>
    </>
  );
};

// Apart from the page, so that a key draws none of the page's frame.
const LeavingGuard = ({discardMessage, onDiscard}) => {
  const navigation = useNavigation();
  const {dirty, savingNow} = useForm();
  useReloadGuard(dirty);

  // A screen usually leaves from inside onSubmit, and that needs no question.
  usePreventRemove(dirty, async ({data}) => {
    if (savingNow.current) {
      navigation.dispatch(data.action);
    } else if (await agreesToDiscard(discardMessage)) {
      await showingFailure(() => onDiscard?.());
      navigation.dispatch(data.action);
    }
  });
  return null;
};

const GuardedPage = ({
  submitLabel,
  extraActions,
  summary,
  besideSubmit,
  onCancel,
  discardMessage,
  onDiscard,
  ...page
}) => {
  const navigation = useNavigation();
  return (
    <>
      <Page
        maxWidth={640}
        cloud={false}
        {...page}
        footer={
          <FormActions
            {...{submitLabel, extraActions, summary, besideSubmit}}
            onCancel={onCancel ?? navigation.goBack}
          />
        }
      />
      <LeavingGuard {...{discardMessage, onDiscard}} />
    </>
  );
};

const GuardedSheet = ({
  submitLabel,
  submitVariant,
  extraActions,
  summary,
  onClose,
  ...sheet
}) => {
  const {dirty} = useForm();
  useReloadGuard(dirty);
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
          {...{submitLabel, submitVariant, extraActions, summary}}
          onCancel={close}
        />
      }
    />
  );
};

const FormIn = ({
  frame: Frame,
  initialValues,
  stored,
  schema,
  prepare,
  onSubmit,
  children,
  ...rest
}) => (
  <Form {...{initialValues, stored, schema, prepare, onSubmit}}>
    <Frame {...rest}>{formContents(children)}</Frame>
  </Form>
);

export const FormPage = props => <FormIn frame={GuardedPage} {...props} />;

export const FormSheet = ({open = true, ...props}) =>
  open && <FormIn frame={GuardedSheet} {...props} />;
