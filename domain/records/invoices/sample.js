// The row that the contract test makes. It fills in the links.
export default {
  lines: [{description: 'Heater', qty: '1', unitPrice: '349.99'}],
  taxRatePct: '8.25',
  notes: 'Thank you',
};

// The call that one needs before another kind may link to it.
export const readiedBy = 'send';
