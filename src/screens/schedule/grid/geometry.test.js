import {titleRows} from './geometry';

test('a title takes only the lines that it needs, and leaves one for the time', () => {
  expect(titleRows('Gas line', 12, 5)).toEqual([{text: 'Gas line', lines: 1}]);
  expect(titleRows('Water heater swap', 12, 5)[0].lines).toBe(2);
  expect(titleRows('Water heater swap', 12, 2)[0].lines).toBe(1);
});

test('a word that is wider than its tile is never wrapped', () => {
  expect(titleRows('Pressure regulator check', 5, 3)).toEqual([
    {text: 'Pressure', lines: 1},
    {text: 'regulator check', lines: 1},
  ]);
});
