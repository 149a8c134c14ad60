// Keeps an open form in step with its record. Another person's change to a field that
// was not touched is taken in. Where both changed one, the form asks before it saves.
import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import isSame from 'fast-deep-equal';
import {takeOneSide} from '~domain/edits/merges';
import {askChoice} from '~utils/notices';
import {shortened} from '~utils/shortened';

const LONGEST_SHOWN = 400;

const ask = ({label = 'A field', textOf} = {}, theirs, mine) => {
  const show = value => shortened(textOf(value) || 'none', LONGEST_SHOWN);
  return askChoice({
    title: `${label}: someone else changed this too`,
    tone: 'warning',
    message: textOf && `Theirs: ${show(theirs)}\nYours: ${show(mine)}`,
    choices: [
      {label: 'Keep mine', value: 'mine'},
      {label: 'Use theirs', value: 'theirs', variant: 'outline'},
    ],
    cancel: 'Keep editing',
  });
};

// Whether two values would be saved as one, as 12 and 12.00 are.
const isSpeltAs = (one, other, isSameAs, schema) => {
  const read = value =>
    schema && typeof value === 'string'
      ? schema.cast(value, {assert: false})
      : value;
  return isSame(read(one), read(other)) || !!isSameAs?.(one, other);
};

// `stored` has the form's values as the record stands now, and `schemaFor(values)` gives its schema.
export const useOthersChanges = (formik, stored, saving, schemaFor) => {
  // By name, each field's `{label, textOf, merge, isSameAs}`.
  const fields = useRef(new Map());
  // By name, what a field held before both changed it.
  const disputed = useRef(new Map());
  // The record may spell what was just saved another way, and that is no news.
  const isOwnSave = useRef(false);
  const [tookIn, setTookIn] = useState(false);
  const {values, initialValues: base, resetForm, setValues} = formik;

  const isAlike = useCallback(
    (name, one, other) =>
      isSpeltAs(
        one,
        other,
        fields.current.get(name)?.isSameAs,
        schemaFor(values)?.fields?.[name],
      ),
    [schemaFor, values],
  );

  // Another spelling is no change. What is being typed is left as it is.
  const merge = useCallback(
    (name, from, preferred) => {
      const [theirs, mine] = [stored[name], values[name]];
      if (isAlike(name, from, mine)) {
        return theirs;
      }
      if (isAlike(name, from, theirs) || isAlike(name, mine, theirs)) {
        return mine;
      }
      const join = fields.current.get(name)?.merge || takeOneSide;
      return join({base: from, theirs, mine}, preferred);
    },
    [isAlike, stored, values],
  );

  useLayoutEffect(() => {
    if (saving) {
      return;
    }
    const changed = Object.keys(stored ?? {}).filter(
      name => !isSame(stored[name], base[name]),
    );
    const next = {...values};
    for (const name of changed) {
      next[name] = merge(name, base[name], 'mine');
      const isJoined = isSame(next[name], merge(name, base[name], 'theirs'));
      if (!isJoined && !disputed.current.has(name)) {
        disputed.current.set(name, base[name]);
      }
    }
    if (changed.length) {
      resetForm({values: {...base, ...stored}});
      setValues(next);
      const isShown = changed.some(name => fields.current.has(name));
      // Read now, since React may run the update after this has been reset.
      const isNews = !isOwnSave.current;
      setTookIn(was => isNews && (was || isShown));
    }
    isOwnSave.current = false;
  }, [saving, stored, base, values, merge, resetForm, setValues]);

  // Resolves to true if saving may go on. Their value is shown in the form first.
  const settle = async () => {
    let isAsTyped = true;
    for (const [name, from] of disputed.current) {
      const theirs = merge(name, from, 'theirs');
      const choice = isAlike(name, theirs, values[name])
        ? 'mine'
        : await ask(fields.current.get(name), theirs, values[name]);
      if (!choice) {
        return false;
      }
      disputed.current.delete(name);
      if (choice === 'theirs') {
        formik.setFieldValue(name, theirs);
        isAsTyped = false;
      }
    }
    return isAsTyped;
  };

  const noteSaved = () => {
    isOwnSave.current = true;
    setTookIn(false);
  };

  return {fields, disputed, tookIn, settle, noteSaved};
};
