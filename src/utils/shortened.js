// For a name in a toast, which would otherwise grow over the buttons behind it.
export const shortened = (name, most = 24) => {
  const letters = [...name];
  return letters.length > most
    ? `${letters
        .slice(0, most - 2)
        .join('')
        .trimEnd()}…`
    : name;
};
