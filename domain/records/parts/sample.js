// The row that the contract test makes. It fills in the links.
export default {name: 'Copper pipe, per foot', quantity: '2.5'};
