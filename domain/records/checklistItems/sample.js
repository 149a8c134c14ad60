// The row that the contract test makes. It fills in the links.
export default {text: 'Test the relief valve', position: 2};
