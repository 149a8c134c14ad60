// What can be done to the editor's lines, and which of them is open.
import {useMemo, useState} from 'react';
import {showToast, useForm} from '~components/kit';
import {LIMITS} from '~domain/limits';
import {editorLine, isBlankLine} from './billValues';

// Gives `change(lines => lines)`.
export const useChangeLines = () => {
  const {setFormikState} = useForm();
  return useMemo(
    () => edit =>
      setFormikState(state => ({
        ...state,
        values: {...state.values, lines: edit(state.values.lines)},
      })),
    [setFormikState],
  );
};

// `open` is `{key, focus}`, where `focus` names the field that takes the keyboard.
export const useLineEdits = () => {
  const {lines} = useForm().values;
  const change = useChangeLines();
  const [open, setOpen] = useState(() => ({
    key: lines.length === 1 && !lines[0].work ? lines[0].key : null,
  }));

  const edits = useMemo(() => {
    const replace = (key, next) =>
      change(all => all.map(line => (line.key === key ? next(line) : line)));
    const add = focus => {
      const blank = editorLine();
      change(all => {
        const kept = all.filter(line => !isBlankLine(line));
        return kept.length < LIMITS.invoiceLines ? [...kept, blank] : kept;
      });
      setOpen({key: blank.key, focus});
    };
    return {
      add: () => add('description'),
      open: (key, focus) => {
        change(all =>
          all.filter(line => line.key === key || !isBlankLine(line)),
        );
        setOpen(was => (was.key === key ? was : {key, focus}));
      },
      setTaxable: (key, isTaxed) =>
        replace(key, ({taxable: _, ...line}) =>
          isTaxed ? line : {...line, taxable: false},
        ),
      // A new line follows the last, so that each item of the price list costs one tap.
      fill: (key, content, isLast) => {
        replace(key, ({taxable: _, ...line}) => ({...line, ...content}));
        return isLast ? add() : setOpen({key: null});
      },
      move: (index, by) =>
        change(all => {
          const moved = [...all];
          moved.splice(index + by, 0, ...moved.splice(index, 1));
          return moved;
        }),
      remove: (line, index) => {
        const blank = editorLine();
        change(all =>
          all.length > 1 ? all.filter(({key}) => key !== line.key) : [blank],
        );
        const putBack = () =>
          change(all =>
            [
              ...all.slice(0, index),
              editorLine(line),
              ...all.slice(index),
            ].filter(each => each !== blank),
          );
        if (!isBlankLine(line)) {
          showToast('Line removed', {
            action: {label: 'Undo', onPress: putBack},
          });
        }
      },
    };
  }, [change]);

  return {open, edits};
};
