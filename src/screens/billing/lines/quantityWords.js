// "3 × $45.00", under a line's description.

// The device's way, like the price beside it: 1.125 is over a thousand in German.
const QUANTITY = new Intl.NumberFormat(undefined, {maximumFractionDigits: 4});

export const formatQuantity = qty => QUANTITY.format(qty);

export const quantityWordsOf = ({qty, unitPrice}, money, note) =>
  [`${formatQuantity(qty)} × ${money(unitPrice, {places: 4})}`, note]
    .filter(Boolean)
    .join(' · ');
