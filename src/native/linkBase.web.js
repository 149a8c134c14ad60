// What comes before a screen's path in a link.
export const linkBase = {prefixes: [], path: 'app'};
