// A FormPage that keeps what is typed on disk until it is saved or discarded.
// `draft` is from useDraft. `revive` may mend the values that come back.
import {useEffect, useEffectEvent, useLayoutEffect} from 'react';
import isSame from 'fast-deep-equal';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {Banner} from '../states';
import {useForm, useIsSaving} from './Form';
import {FormPage} from './FormPage';

// An edit keeps only its changes, so that it never undoes someone else's.
// A field that both changed keeps what it held before, so that it is still asked about.
const changesIn = (values, opened, disputed) => {
  const names = Object.keys(values).filter(
    name => !isSame(values[name], opened[name]),
  );
  const among = all => Object.fromEntries(names.map(name => [name, all[name]]));
  return {
    values: among(values),
    from: among({...opened, ...Object.fromEntries(disputed)}),
  };
};

const Keeping = ({
  draft: {found, saved, keep},
  isEdit,
  revive = typed => typed,
}) => {
  const form = useForm();
  const {values, initialValues, dirty, disputed} = form;
  const saving = useIsSaving();

  // The form starts from what was seen then, and so finds what others have changed since.
  const bringBack = useEffectEvent(() => {
    if (found) {
      form.resetForm({values: {...initialValues, ...found.from}});
      form.setValues({...initialValues, ...revive(found.values)});
    }
  });
  useLayoutEffect(() => bringBack(), []);

  useEffect(() => {
    if (!saving) {
      const typed = isEdit
        ? changesIn(values, initialValues, disputed.current)
        : {values};
      keep(dirty ? typed : null);
    }
  }, [values, initialValues, dirty, saving, disputed, isEdit, keep]);

  const message = saved
    ? !saving && 'This has been saved in another tab. Saving here changes it.'
    : found &&
      'This was not saved last time. Carry on, or cancel to discard it.';
  return (
    dirty &&
    message && <Banner tone="info" icon={PencilLine} message={message} />
  );
};

export const DraftFormPage = ({
  draft,
  revive,
  onSubmit,
  onDiscard,
  children,
  ...page
}) => (
  <FormPage
    {...page}
    onSubmit={async (...given) => {
      draft.flush();
      const outcome = await onSubmit(...given);
      if (outcome !== false) {
        draft.drop();
      }
      return outcome;
    }}
    onDiscard={async () => {
      await onDiscard?.();
      await draft.drop();
    }}>
    <Keeping {...{draft, revive}} isEdit={!!page.stored} />
    {children}
  </FormPage>
);
