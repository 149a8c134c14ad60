// Gives `undo({id, kind, added, records})`, which asks first and then names what had to stay.
import {tell} from '~hooks/picking';
import {countOf} from '~utils/countOf';
import {confirmAction, showToast} from '~utils/notices';
import {additionsOf} from './importWords';
import {useImportChanges} from './useImports';

export const useUndoImport = () => {
  const {undo} = useImportChanges();
  return async made => {
    const agreed = await confirmAction({
      title: 'Undo this import?',
      message: `It brought ${additionsOf(made)}. Any that have been used or edited since will stay, and the rest are deleted.`,
      action: 'Undo import',
      danger: true,
    });
    if (!agreed) {
      return;
    }
    const {kept} = await undo(made.id);
    if (kept.length) {
      await tell(
        `Undone, apart from ${countOf(kept.length, 'record')}`,
        kept.map(({name, reason}) => `${name}: ${reason}`),
      );
    } else {
      showToast('Import undone');
    }
  };
};
