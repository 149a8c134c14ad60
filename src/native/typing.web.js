// A browser keeps the focused field in view by itself.
export {ScrollView as FieldScroll, TextInput as FieldInput} from 'react-native';

export const SIGNED_KEYPAD = 'numbers-and-punctuation';
