// The theme that styled components and useLook() read. It follows the system's light or dark setting.
import {StyleSheet, useColorScheme} from 'react-native';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {ThemeProvider as StyledTheme} from 'styled-components/native';
import {dayPalette, nightPalette} from './palettes';
import {fonts, typeScale} from './typeScale';

export {useTheme as useLook} from 'styled-components/native';

const dayLook = {...dayPalette, fonts, type: typeScale};
const nightLook = {...nightPalette, fonts, type: typeScale};

export const LookProvider = ({children}) => (
  <StyledTheme theme={useColorScheme() === 'dark' ? nightLook : dayLook}>
    {children}
  </StyledTheme>
);

// For styled templates: `background-color: ${paint('card')};`
export const paint =
  name =>
  ({theme}) =>
    theme.colors[name];

// Makes a style once for each set of arguments, so that it is not worked out at every render.
export const sharedStyle = make =>
  weakMapMemoize((...given) => StyleSheet.create({made: make(...given)}).made);

// A number picks a colour by position, so a crew's colours differ. An id picks one by its letters.
export const personColors = ({people}, key = 0) => {
  const position =
    typeof key === 'number'
      ? Math.abs(key)
      : [...String(key)].reduce(
          (sum, letter) => sum + letter.codePointAt(0),
          0,
        );
  return people[position % people.length];
};
