// Gives `askToDiscard(key)`, which names what would go, and then gives it up.
import {useMoney} from '~hooks/useMoney';
import {useReadTables} from '~hooks/useRecords';
import {useRescue} from '~hooks/useRescue';
import {askChoice} from '~utils/notices';
import {bulletsOf, wordsFor} from '~utils/writeWording';

export const useDiscardQuestion = () => {
  const rescue = useRescue();
  const readTables = useReadTables();
  const money = useMoney();
  return async key => {
    const piece = rescue.find(key);
    // It went through while its menu was open.
    if (!piece?.step) {
      return;
    }
    const behind = bulletsOf(rescue.writesLostWith(piece), readTables());
    const amount = rescue.expenseOf(piece)?.amount;
    const choice = await askChoice({
      title: 'Discard this for good?',
      tone: 'danger',
      message: [
        wordsFor(piece.write, readTables()).title,
        piece.write.steps.some(({body}) => body.checksum) &&
          'This phone has the only copy of its file.',
        behind && `These need it, and go with it:\n${behind}`,
      ]
        .filter(Boolean)
        .join('\n\n'),
      choices: amount
        ? [
            {
              label: `Discard and keep the ${money(amount)} expense`,
              value: 'keepExpense',
              variant: 'danger',
            },
            {
              label: 'Discard the expense too',
              value: 'all',
              variant: 'dangerOutline',
            },
          ]
        : [{label: 'Discard', value: 'all', variant: 'danger'}],
    });
    if (choice) {
      await rescue.discard(key, {keepExpense: choice === 'keepExpense'});
    }
  };
};
