import {createRef} from 'react';
import {Platform, ScrollView, TextInput} from 'react-native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {FieldInput, FieldScroll} from './typing';

const focusAmount = nativeHalf => {
  const ref = createRef();
  render(
    <FieldScroll testID="page">
      <FieldInput
        ref={ref}
        selectTextOnFocus
        aria-label="Amount"
        value="80.00"
      />
    </FieldScroll>,
  );
  Object.assign(ref.current, nativeHalf);
  fireEvent(screen.getByTestId('page'), 'layout', {
    nativeEvent: {layout: {height: 600}},
  });
  fireEvent(screen.getByLabelText('Amount'), 'focus');
};

if (Platform.OS === 'android') {
  test('an amount is selected once, at its focus, and never at a layout', () => {
    const setSelection = jest.fn();
    focusAmount({setSelection});
    expect(setSelection.mock.calls).toEqual([[0, 5]]);
    expect(screen.UNSAFE_getByType(TextInput).props.selectTextOnFocus).toBe(
      false,
    );
  });
} else {
  test('a low field scrolls into view when the keyboard shrinks the page', () => {
    const {scrollTo} = ScrollView.prototype;
    focusAmount({
      isFocused: () => true,
      measureLayout: (_, measured) => measured(16, 500, 328, 48),
    });
    expect(scrollTo).not.toHaveBeenCalled();
    fireEvent(screen.getByTestId('page'), 'layout', {
      nativeEvent: {layout: {height: 300}},
    });
    expect(scrollTo.mock.calls).toEqual([[{y: 280}]]);
  });
}
