// Formik with the app's rules for saving: one save at a time, errors at their fields, and contents kept on failure.
import {createContext, use, useMemo, useRef, useState} from 'react';
import {lruMemoize} from '@reduxjs/toolkit';
import {getIn, useFormik} from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Users from 'lucide-react-native/icons/users';
import {shallowEqual} from 'react-redux';
import {ValidationError} from 'yup';
import {useSteady} from '~hooks/useSteady';
import {Button} from '../Button';
import {Banner} from '../states';
import {useShieldOnLeaving} from '../TapShield';
import {useOthersChanges} from './useOthersChanges';

const FormContext = createContext(null);
// Apart from the form's: React renders every reader of a changed context, even under a nearer provider of it.
const PartContext = createContext(null);
// All that a submit button needs, which no key changes.
const SubmitContext = createContext(null);

// Formik's own state and helpers, with `submit(intent)`.
export const useForm = () => use(PartContext) ?? use(FormContext);

// Apart from the form's state, so that starting a save draws no field again.
export const useIsSaving = () => use(SubmitContext).saving;

const NO_PROBLEMS = new Map();

// Problems go by paths such as lines[0].qty, which may also be written lines.0.qty.
export const samePath = name => name.replace(/\.(\d+)(?=\.|$)/g, '[$1]');

const schemaProblems = (schema, body) => {
  try {
    schema?.validateSync(body, {abortEarly: false});
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    // Reversed, so that a field's first problem is the one that a Map keeps.
    return (error.inner.length ? error.inner : [error])
      .map(({path, message}) => [path, message])
      .reverse();
  }
};

const FromForm = ({draw}) => draw({...useForm(), saving: useIsSaving()});

// A form's children may be a function of the form, which then runs at each change.
export const formContents = children =>
  typeof children === 'function' ? <FromForm draw={children} /> : children;

// A form that edits a record passes `stored`: its values as the record stands now, at every
// render. They join `initialValues`, and onSubmit's `initialValues` follow them.
// onSubmit gives false if it stopped without saving, as at a declined question. If it may
// still fail after it has saved, it calls `markSaved()` at that point.
export const Form = ({
  initialValues,
  stored,
  schema,
  prepare = values => values,
  onSubmit,
  children,
}) => {
  const formik = useFormik({
    initialValues: {...initialValues, ...stored},
    validateOnChange: false,
    validateOnBlur: false,
  });
  const schemaFor = values =>
    typeof schema === 'function' ? schema(values) : schema;
  // Formik's own validation turns '' into undefined and can lag behind the values, so the schema is asked directly.
  const check = values => schemaProblems(schemaFor(values), prepare(values));
  const controls = useRef(new Map());
  const savingNow = useRef(false);
  const [saving, setSaving] = useState(false);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState(null);
  const others = useOthersChanges(formik, stored, saving, schemaFor);
  useShieldOnLeaving();

  const focusFirst = paths => {
    const first = [...controls.current.keys()].find(path =>
      paths.includes(path),
    );
    controls.current.get(first)?.current?.focus?.();
  };

  const save = async (values, intent) => {
    const invalid = check(values);
    if (invalid.length) {
      setTried(true);
      focusFirst(invalid.map(([path]) => path));
      return;
    }
    if (stored && !(await others.settle())) {
      return;
    }
    const markSaved = () => {
      others.noteSaved();
      formik.resetForm({values});
    };
    const outcome = await onSubmit(prepare(values), {
      intent,
      values,
      initialValues: formik.initialValues,
      markSaved,
    });
    if (outcome !== false) {
      markSaved();
      setTried(false);
    }
  };

  const submit = async intent => {
    if (savingNow.current) {
      return;
    }
    const {values} = formik;
    savingNow.current = true;
    setSaving(true);
    setFailure(null);
    try {
      await save(values, intent);
    } catch (error) {
      const fields = Object.entries(error.fields ?? {}).map(
        ([path, message]) => [samePath(path), message],
      );
      setTried(true);
      setFailure({
        message: error.message || 'This could not be saved.',
        fields,
        values,
        intent,
      });
      focusFirst(fields.map(([path]) => path));
    } finally {
      savingNow.current = false;
      setSaving(false);
    }
  };

  // A refused field keeps its message until it is changed.
  const refused = (failure?.fields ?? []).filter(
    ([path]) => getIn(failure.values, path) === getIn(formik.values, path),
  );
  const problems = [...refused, ...(tried ? check(formik.values) : [])];
  const submitLatest = useSteady(submit);
  const [lastIfSame] = useState(() => lruMemoize(each => each, shallowEqual));
  const form = lastIfSame({
    ...formik,
    submit: submitLatest,
    savingNow,
    tried,
    failure,
    problems: problems.length ? new Map(problems) : NO_PROBLEMS,
    controls,
    sharedFields: others.fields,
    disputed: others.disputed,
    tookIn: others.tookIn,
  });
  const submitting = useMemo(
    () => ({submit: submitLatest, saving}),
    [submitLatest, saving],
  );

  return (
    <FormContext value={form}>
      <PartContext value={null}>
        <SubmitContext value={submitting}>
          {formContents(children)}
        </SubmitContext>
      </PartContext>
    </FormContext>
  );
};

// Says why the save did not happen, including any problem that has no field on screen.
export const FormFailure = () => {
  const {tried, failure, problems, controls, submit} = useForm();
  // A refusal that is one field's message goes when that field is changed.
  const isStanding =
    failure &&
    !failure.fields.some(([, message]) => message === failure.message);
  if (!tried || !(isStanding || problems.size)) {
    return null;
  }
  const placed = [...problems]
    .filter(([path]) => controls.current.has(path))
    .map(([, message]) => message);
  const unplaced = [...problems]
    .filter(([path]) => !controls.current.has(path))
    .map(([, message]) => message);
  const reasons = new Set(
    [isStanding && failure.message, ...unplaced].filter(
      message => message && !placed.includes(message),
    ),
  );
  // A value that was refused would only be refused again.
  const mayPass =
    failure && !failure.fields.some(([path]) => problems.has(path));
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={[...reasons].join('\n') || 'Check the marked fields.'}
      action={
        mayPass && {label: 'Retry', onPress: () => submit(failure.intent)}
      }
    />
  );
};

export const OthersChangesNote = () =>
  useForm().tookIn && (
    <Banner
      tone="info"
      icon={Users}
      message="Someone else changed this meanwhile. The form has been updated."
    />
  );

// Spares a long form's other rows at each keystroke. Fields inside it are drawn again only when
// the values or problems under `names` change, as long as `children` is a memoised component.
export const FormPart = ({names, children}) => {
  const form = useForm();
  const seen = JSON.stringify([
    names.map(name => [name, getIn(form.values, name)]),
    [...form.problems].filter(([path]) =>
      names.some(name => path?.startsWith(name)),
    ),
  ]);
  // eslint-disable-next-line react-hooks/exhaustive-deps
  const held = useMemo(() => form, [seen]);
  return <PartContext value={held}>{children}</PartContext>;
};

export const SubmitButton = ({label = 'Save', intent, ...rest}) => {
  const {submit, saving} = use(SubmitContext);
  return (
    <Button
      variant="main"
      label={label}
      aria-disabled={saving}
      onPress={() => submit(intent)}
      {...rest}
    />
  );
};
