// The row that the contract test makes. It fills in the links.
export default {kind: 'note', title: 'Gate', body: 'Code 1234'};
