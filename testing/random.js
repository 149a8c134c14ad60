// Random choices that repeat for a seed (the Park-Miller generator).
const MODULUS = 2 ** 31 - 1;

export const seededRandom = seed => {
  let state = ((seed * 7919 + 104729) % (MODULUS - 1)) + 1;
  const fraction = () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
  const between = (least, most) =>
    least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: odds => fraction() < odds,
    pick: list => list[between(0, list.length - 1)],
  };
};
