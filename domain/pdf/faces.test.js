import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {create} from 'fontkit';
import {isEveryday, PDF_FACES, printable} from './faces.js';
import {createTypesetter} from './typesetter.js';

const read = name =>
  fs.readFileSync(
    new URL(`../../src/assets/fonts/${name}.ttf`, import.meta.url),
  );

test('the everyday fonts draw each everyday letter as the wide ones do, under their licence', () => {
  const letters = Array.from({length: 0x2300}, (_, code) =>
    String.fromCodePoint(code),
  ).filter(letter => isEveryday(letter) && printable(letter) === letter);
  for (const [, ...names] of Object.values(PDF_FACES)) {
    const [wide, everyday] = names.map(name => create(read(name)));
    for (const letter of letters) {
      const [whole, cut] = [wide, everyday].map(font =>
        font.glyphForCodePoint(letter.codePointAt(0)),
      );
      assert.ok(cut.id, letter);
      assert.equal(cut.advanceWidth, whole.advanceWidth, letter);
      assert.equal(cut.path.toSVG(), whole.path.toSVG(), letter);
    }
    assert.match(everyday.copyright, /Bitstream/);
    assert.equal(everyday.getName('license'), wide.getName('license'));
  }
});

test('only a paragraph with an unusual letter is set in the whole wide font', async () => {
  const {wrap} = createTypesetter({fonts: {read}, pause: () => {}}, 'US');
  const facesIn = async text => {
    const [{runs}] = await wrap(text, {weight: 'regular', size: 10});
    return [...new Set(runs.map(({face}) => face.name))].join();
  };
  assert.equal(await facesIn('Anna Petrova'), 'Poppins-Regular');
  for (const name of ['Анна Ґудзь, № 5', 'Οδυσσέας', 'Nguyễn Van An']) {
    assert.equal(await facesIn(name), 'DejaVuSans-Everyday');
  }
  for (const name of ['А́нна', 'Анна ✓', 'Արամ']) {
    assert.equal(await facesIn(name), 'DejaVuSans');
  }
});
