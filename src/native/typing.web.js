// A browser keeps the focused field in view by itself.
export {ScrollView as FieldScroll, TextInput as FieldInput} from 'react-native';

// A caret stays in a field that has lost the focus. When a button then closes the form,
// Chromium would search every covered screen for another place to put it.
document.addEventListener(
  'click',
  ({target}) => {
    const pressed = target.closest('[role=button]');
    if (pressed === document.activeElement && getSelection().isCollapsed) {
      getSelection().removeAllRanges();
    }
  },
  true,
);

export const SIGNED_KEYPAD = 'numbers-and-punctuation';
