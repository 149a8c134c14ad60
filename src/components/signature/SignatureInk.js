// A signature's path, as ink on white paper in both themes. It fills the width that it is given.
import Svg, {Path, Rect} from 'react-native-svg';
import styled from 'styled-components/native';
import {SIGNATURE_BOX} from '~domain/documents/signatures';
import {useLook} from '~theme';

const {width, height} = SIGNATURE_BOX;

export const SignatureInk = ({path, svgRef, ...rest}) => {
  const {colors} = useLook();
  return (
    <Paper role="img" aria-label="Signature" {...rest}>
      <Svg
        ref={svgRef}
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}>
        <Rect {...SIGNATURE_BOX} fill={colors.onHeader} />
        {!!path && (
          <Path
            d={path}
            fill="none"
            stroke={colors.header}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </Paper>
  );
};

const Paper = styled.View`
  width: 100%;
  aspect-ratio: ${width / height};
  overflow: hidden;
  border-radius: 10px;
  pointer-events: none;
`;
