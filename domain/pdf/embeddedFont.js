// The part of a font that one PDF uses. pdf-lib's own embedding cannot place marks or set a direction.
import {PDFString} from 'pdf-lib';
import {addStream} from './bytes.js';

const MAPPINGS_AT_ONCE = 100;

const hexOf = number => number.toString(16).padStart(4, '0');

export const utf16HexOf = text =>
  text
    .split('')
    .map(unit => hexOf(unit.charCodeAt(0)))
    .join('');

// Lets a reader search and copy the text.
const unicodeMapOf = used => {
  const pairs = used
    .filter(({text}) => text)
    .map(({code, text}) => `<${code}><${utf16HexOf(text)}>`);
  const blocks = [];
  for (let at = 0; at < pairs.length; at += MAPPINGS_AT_ONCE) {
    const block = pairs.slice(at, at + MAPPINGS_AT_ONCE);
    blocks.push(`${block.length} beginbfchar ${block.join('\n')} endbfchar`);
  }
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000><ffff> endcodespacerange
${blocks.join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;
};

export const embedFont = ({name, font}) => {
  const subset = font.createSubset();
  const used = new Map();
  const scaled = units => Math.round((units * 1000) / font.unitsPerEm);

  // What stands for the glyph on a page. A glyph that serves several letters gets a code for each.
  const codeOf = ({id, text}) => {
    const key = `${id} ${text}`;
    if (!used.has(key)) {
      used.set(key, {
        id,
        text,
        code: hexOf(used.size + 1),
        place: subset.includeGlyph(id),
      });
    }
    return used.get(key).code;
  };

  // Adds it to the PDF, and gives its reference.
  const finish = async work => {
    const {context} = work.document;
    const add = entries => context.register(context.obj(entries));
    const {head, hhea} = font;
    const glyphs = [...used.values()];
    const BaseFont = `SUBSET+${name}`;
    await work.pause();
    const file = subset.encode();
    await work.pause();
    const FontFile2 = await addStream(work, file);
    const FontDescriptor = add({
      Type: 'FontDescriptor',
      FontName: BaseFont,
      Flags: 4,
      FontBBox: [head.xMin, head.yMin, head.xMax, head.yMax].map(scaled),
      ItalicAngle: 0,
      Ascent: scaled(hhea.ascent),
      Descent: scaled(hhea.descent),
      CapHeight: scaled(hhea.ascent),
      StemV: 0,
      FontFile2,
    });
    const descendant = add({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont,
      CIDToGIDMap: context.register(
        context.stream(
          Uint8Array.from(
            [0, ...glyphs.map(({place}) => place)].flatMap(place => [
              Math.floor(place / 256),
              place % 256,
            ]),
          ),
        ),
      ),
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor,
      W: [
        1,
        glyphs.map(
          ({id}) => (font.getGlyph(id).advanceWidth * 1000) / font.unitsPerEm,
        ),
      ],
    });
    return add({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont,
      Encoding: 'Identity-H',
      DescendantFonts: [descendant],
      ToUnicode: await addStream(work, unicodeMapOf(glyphs)),
    });
  };

  return {codeOf, finish};
};
