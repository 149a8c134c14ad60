// The icon in a tile's corner.
import {memo} from 'react';

export const TileMark = memo(({icon: Glyph, person}) => (
  <Glyph aria-hidden size={12} color={person.colors.text} style={CORNER} />
));

const CORNER = {position: 'absolute', right: 3, bottom: 7};
