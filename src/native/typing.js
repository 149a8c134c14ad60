// Text inputs on a phone, and the scrolling that keeps them clear of its keyboard.
import {createContext, use, useImperativeHandle, useRef} from 'react';
import {Platform, ScrollView, TextInput} from 'react-native';

const ON_IOS = Platform.OS === 'ios';

// iOS has a minus only on this keypad, which Android takes for letters.
export const SIGNED_KEYPAD = ON_IOS ? 'numbers-and-punctuation' : 'numeric';

// Leaves the field's hint or error in view too.
const BELOW_FIELD = 32;
// Past this a note scrolls by itself, which is how iOS follows its caret.
const TALLEST_NOTE = {maxHeight: 168};

const RevealContext = createContext(null);

// iOS leaves a field where it is when the keyboard and the footer shrink its scroll view.
const RevealingScroll = ({ref, ...props}) => {
  const scroll = useRef(null);
  const seen = useRef({field: null, top: 0, height: 0}).current;
  useImperativeHandle(ref, () => scroll.current);

  const reveal = () => {
    if (!seen.field?.isFocused()) {
      return;
    }
    const content = scroll.current.getInnerViewRef();
    seen.field.measureLayout(content, (_left, top, _width, height) => {
      const y = top + height + BELOW_FIELD - seen.height;
      if (y > seen.top) {
        scroll.current.scrollTo({y: Math.min(y, top)});
      }
    });
  };

  // The same function throughout, so that no field is drawn again for it.
  const revealField = useRef(field => {
    seen.field = field;
    reveal();
  }).current;

  return (
    <RevealContext value={revealField}>
      <ScrollView
        {...props}
        ref={scroll}
        onScroll={({nativeEvent}) => {
          seen.top = nativeEvent.contentOffset.y;
        }}
        onLayout={({nativeEvent}) => {
          seen.height = nativeEvent.layout.height;
          reveal();
        }}
        onContentSizeChange={reveal}
      />
    </RevealContext>
  );
};

// Android's own keeps the focused field in view.
export const FieldScroll = ON_IOS ? RevealingScroll : ScrollView;

// Android's `selectTextOnFocus` selects again at the next layout, which the first digit can
// cause, so that the second replaces it. `setSelection` is dropped once typing has begun.
export const FieldInput = ({
  ref,
  selectTextOnFocus,
  onFocus,
  style,
  ...props
}) => {
  const reveal = use(RevealContext);
  const focus = event => {
    if (selectTextOnFocus && !ON_IOS) {
      ref.current.setSelection(0, props.value.length);
    }
    reveal?.(ref.current);
    onFocus?.(event);
  };
  return (
    <TextInput
      {...props}
      ref={ref}
      selectTextOnFocus={ON_IOS && selectTextOnFocus}
      onFocus={focus}
      style={[ON_IOS && props.multiline && TALLEST_NOTE, style]}
    />
  );
};
