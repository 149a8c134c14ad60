// The row that the contract test makes. It fills in the links.
export default {
  lines: [{description: 'Boiler care plan', qty: '1', unitPrice: '45.00'}],
  taxRatePct: '8.25',
  notes: 'Covers parts and labor',
  every: 'month',
  startsOn: '2025-03-31',
};
