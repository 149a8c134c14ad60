// A phone's gesture system already stops scrolling and presses once a drag starts.
export const holdsToDrag = true;

export const claimTouches = () => undefined;
