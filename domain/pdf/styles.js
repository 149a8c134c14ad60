// The inks and type of every paper. Nothing dark is filled, so that it prints on little ink.
import {ink} from './pageFlow.js';

export const NAVY = ink('#10375C');
export const GREY = ink('#52627A');
export const ORANGE = ink('#F2A154');
export const RULE = ink('#E2E8F0');
export const BAND = ink('#ECF6FF');
export const GREEN = ink('#166534');
export const RED = ink('#B91C1C');

export const BODY = {weight: 'regular', size: 9.5, color: NAVY};
export const QUIET = {...BODY, color: GREY};
export const STRONG = {...BODY, weight: 'bold'};
export const LABEL = {weight: 'bold', size: 8, color: GREY};
export const SMALL = {...QUIET, size: 8};
export const TITLE = {...STRONG, size: 10.5};
export const LARGE = {...STRONG, size: 13};
export const NAME = {...STRONG, size: 16};
export const HEADING = {...STRONG, size: 20};

export const PAD = 10;
export const GUTTER = 18;

// The size of a picture within a frame.
export const fitted = ({width, height}, frame) => {
  const scale = Math.min(frame.width / width, frame.height / height);
  return {width: width * scale, height: height * scale};
};
