// A browser loads no map tiles, so screens show the address and coordinates alone.
export const canShowMap = () => false;

export const PinMap = () => null;
