// The fonts that this device has fetched for letters that the bundled ones lack.
import {LETTERS_AT_ONCE, PDF_FACES} from '~domain/pdf/faces';
import {createLocks} from '~utils/locks';

const LIST = 'fonts';
const keyOf = file => `font ${file}`;
const inTurn = createLocks();

export const fetchedFontsOf = device => {
  const {storage} = device;

  // `fonts` is `[{name, letters}]`. `asked` has every letter that the server has answered for.
  const readList = async () => ({
    fonts: [],
    asked: '',
    ...JSON.parse(await storage.getItem(LIST)),
  });

  const unknownIn = ({fonts, asked}, letters) =>
    letters.filter(
      letter =>
        !asked.includes(letter) &&
        !fonts.some(font => font.letters.includes(letter)),
    );

  const fetchSome = async (list, letters) => {
    const {officeApi} = device.session;
    const {items} = await officeApi.fontsFor(letters.join(''));
    for (const font of items) {
      for (const weight of Object.keys(PDF_FACES)) {
        const file = `${font.name}.${weight}`;
        await storage.setItem(keyOf(file), (await officeApi.font(file)).data);
      }
      list.fonts.push(font);
      await storage.setItem(LIST, JSON.stringify(list));
    }
    list.asked += letters.join('');
    await storage.setItem(LIST, JSON.stringify(list));
  };

  // Resolves once the device can print these letters with no signal.
  const fetchFor = letters =>
    inTurn(LIST, async () => {
      const list = await readList();
      for (
        let rest = unknownIn(list, letters);
        rest.length;
        rest = unknownIn(list, rest)
      ) {
        await fetchSome(list, rest.slice(0, LETTERS_AT_ONCE));
      }
      return list;
    });

  const find = async letters => {
    let list = await readList();
    const unknown = unknownIn(list, letters);
    if (unknown.length) {
      list = await fetchFor(unknown).catch(error => {
        throw error.code === 'offline'
          ? new Error(
              `This phone needs a connection once, to fetch the font for ${unknown.slice(0, 6).join(' ')}. You can still email it now.`,
            )
          : error;
      });
    }
    const nameFor = letter =>
      list.fonts.find(font => font.letters.includes(letter))?.name;
    return [...new Set(letters.map(nameFor))].filter(Boolean);
  };

  return {fetchFor, find, read: file => storage.getItem(keyOf(file))};
};
