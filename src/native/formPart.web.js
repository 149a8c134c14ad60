// A picked file is a Blob, which FormData takes as it is.
export const formPartOf = source => source;
