// The row that the contract test makes. It fills in the links.
export default {
  lines: [{description: 'Heater', qty: '1', unitPrice: '349.99'}],
  taxRatePct: '8.25',
  depositPct: '30',
  notes: 'Includes haul-away',
};
