// The row that the contract test makes. It fills in the links.
export default {outcome: 'done', note: 'New valve fitted and tested'};
