// The row that the contract test makes.
export default {name: 'Water heater', items: 'Drain the tank\nCheck the flue'};
