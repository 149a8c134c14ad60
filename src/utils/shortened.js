const MOST = 24;

// For a name in a toast, which would otherwise grow over the buttons behind it.
export const shortened = name => {
  const letters = [...name];
  return letters.length > MOST
    ? `${letters
        .slice(0, MOST - 2)
        .join('')
        .trimEnd()}…`
    : name;
};
