// Turns a finger's moves into a signature's path.
import {
  SIGNATURE_BOX,
  SIGNATURE_PATH_LENGTH,
} from '~domain/documents/signatures';

const within = (value, most) => Math.round(Math.min(most, Math.max(0, value)));

// A touch on a pad that is `padWidth` wide, as a point of the box.
export const pointOf = ({x, y}, padWidth) => {
  const {width, height} = SIGNATURE_BOX;
  const scale = width / padWidth;
  return `${within(x * scale, width)} ${within(y * scale, height)}`;
};

const adding = (path, part) =>
  path.length + part.length > SIGNATURE_PATH_LENGTH ? path : path + part;

// A line of no length shows as a dot.
export const penDown = (path, point) => adding(path, `M${point}L${point}`);

export const penTo = (path, point) =>
  path.endsWith(`L${point}`) ? path : adding(path, `L${point}`);

// A stray tap leaves only dots.
export const hasLine = path => /L[^ML]+L/.test(path);
