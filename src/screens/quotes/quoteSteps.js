// Steps that send and answer a quote. Each says what its author saw, so that it is refused if that has changed.
import {actionStep} from '~utils/steps';

export const sendQuoteStep = ({id, total, customerId}, mail) =>
  actionStep('quotes.send', id, {
    ...mail,
    expectedTotal: total,
    expectedCustomerId: customerId,
  });

// `verb` is accept or decline. A draft is sent first, so that what was agreed is frozen.
// A signature stands whatever was answered meanwhile.
export const answerSteps = (quote, verb, given = {}) => {
  const isDraft = quote.status === 'draft';
  return [
    isDraft && sendQuoteStep(quote),
    actionStep(`quotes.${verb}`, quote.id, {
      ...given,
      ...(verb === 'accept' && {agreedTotal: quote.total}),
      ...(!given.signature && {
        expectedStatus: isDraft ? 'sent' : quote.status,
      }),
    }),
  ].filter(Boolean);
};
