// The new draft that keeps someone's version of an invoice that a colleague sent meanwhile.
import {Refusal} from '../refusals.js';
import {linkForCopyOf} from './corrections.js';
import {withoutBilledWork, workIdsOn} from './unbilledWork.js';

const isSameLine = (one, other) =>
  one.description === other.description &&
  ['qty', 'unitPrice'].every(name => Number(one[name]) === Number(other[name]));

const repeatsAmong = (lines, sent) => {
  const unmatched = sent.lines.filter(({work}) => !work);
  return lines.filter(line => {
    const at = unmatched.findIndex(other => isSameLine(line, other));
    return !line.work && at >= 0 && unmatched.splice(at, 1);
  });
};

// The sent invoice has used up its quotes, deposits and fixed discount.
const SPENT = ['quoteIds', 'deductedIds', 'discountAmount'];

// Gives `{draft, leftOff}`, with `leftOff` as from withoutBilledWork. The draft can take the sent
// one's place, unless that holds some of its work. It then bills only what that one does not.
export const keptVersionOf = (version, sent, tables) => {
  const {lines, leftOff} = withoutBilledWork(version, tables);
  const held = workIdsOn(sent.status === 'void' ? [] : sent.lines);
  const isAddition = [...workIdsOn(version.lines)].some(id => held.has(id));
  const repeats = isAddition ? repeatsAmong(lines, sent) : [];
  if (repeats.length === lines.length) {
    throw new Refusal(
      'invoice_locked',
      `Every line is already billed. Void ${(isAddition && sent.number) || 'the invoice that has them'} first if your version should replace it.`,
    );
  }
  const rest = isAddition
    ? Object.fromEntries(
        Object.entries(version).filter(([name]) => !SPENT.includes(name)),
      )
    : {...version, ...linkForCopyOf(sent)};
  return {
    draft: {...rest, lines: lines.filter(line => !repeats.includes(line))},
    leftOff: [...leftOff, ...repeats.map(line => ({line}))],
  };
};
