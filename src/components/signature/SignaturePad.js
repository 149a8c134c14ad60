// A pad to sign with a finger. `value` is the path, or '', and `onChange` gets it after each stroke.
// `ref.current.toPng()` resolves to its picture, in base64.
import {useImperativeHandle, useRef, useState} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {Text} from '~components/kit';
import {SIGNATURE_BOX} from '~domain/documents/signatures';
import {useLayout} from '~hooks/useLayout';
import {paint} from '~theme';
import {SignatureInk} from './SignatureInk';
import {penDown, penTo, pointOf} from './strokes';

const PICTURE = {
  width: SIGNATURE_BOX.width * 1.5,
  height: SIGNATURE_BOX.height * 1.5,
};

export const SignaturePad = ({value, onChange, invalid, ref}) => {
  const {short} = useLayout();
  const svg = useRef(null);
  const padWidth = useRef(SIGNATURE_BOX.width);
  // The path during a stroke. It stays here, so that a move draws only the pad.
  const pen = useRef(null);
  const [drawing, setDrawing] = useState(null);
  const draw = path => {
    pen.current = path;
    setDrawing(path);
  };
  const at = touch => pointOf(touch, padWidth.current);

  useImperativeHandle(ref, () => ({
    toPng: async () => {
      const png = await new Promise(resolve =>
        svg.current.toDataURL(resolve, PICTURE),
      );
      if (!png) {
        throw new Error('The signature could not be drawn. Try again.');
      }
      return png;
    },
  }));

  const gesture = usePanGesture({
    testID: 'signature',
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: touch => draw(penDown(value, at(touch))),
    onUpdate: touch => pen.current && draw(penTo(pen.current, at(touch))),
    onFinalize: () => {
      if (pen.current) {
        onChange(pen.current);
        draw(null);
      }
    },
  });

  const path = drawing ?? value;
  // On Android a sheet is outside the app's own root of gestures.
  return (
    <GestureHandlerRootView style={short ? ON_ITS_SIDE : CAPPED}>
      <GestureDetector gesture={gesture} touchAction="none">
        <View
          testID="signature-pad"
          collapsable={false}
          onLayout={({nativeEvent}) => {
            padWidth.current = nativeEvent.layout.width;
          }}>
          <SignatureInk path={path} svgRef={svg} />
          <Guides $invalid={invalid}>
            {!path && <Text color="header">Sign here with a finger</Text>}
            <Baseline />
          </Guides>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
};

const CAPPED = {width: '100%', maxWidth: SIGNATURE_BOX.width};
// The pad takes every touch, so it leaves some of the page to scroll by.
const ON_ITS_SIDE = {width: '100%', maxWidth: 460};

const Guides = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  padding: 0 20px 28px;
  justify-content: flex-end;
  gap: 4px;
  border-width: 1px;
  border-radius: 10px;
  border-color: ${({$invalid, theme}) => theme.colors[$invalid ? 'danger' : 'outline']};
  pointer-events: none;
`;

const Baseline = styled.View`
  height: 1px;
  background-color: ${paint('outline')};
`;
