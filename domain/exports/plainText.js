// A spreadsheet runs a cell that starts like a formula, and turns 00123 or a long reference into
// a number, and 3/4 into a date. An apostrophe in front keeps such a cell as text, and our import takes it off again.

// A plain minus amount is left a number.
// Text that has its own apostrophes there gets one more, so that it too comes back as it was.
const NEEDS_MARK =
  /^'*(?!-\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r]|0\d+$|\d{12,}$|\d+e\d+$|\d\d?[-/]\d\d?$)/i;

export const markAsText = text => (NEEDS_MARK.test(text) ? `'${text}` : text);

// A program would keep the apostrophe as part of the value, so its file marks only what could run.
const FORMULA = /^(?![+-]\d+(\.\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r])/;

export const markFormula = text => (FORMULA.test(text) ? `'${text}` : text);

export const unmarkText = text =>
  text.startsWith("'") && NEEDS_MARK.test(text) ? text.slice(1) : text;
