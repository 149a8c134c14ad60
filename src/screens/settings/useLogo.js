// Choosing and removing the business's logo.
import {typeByHead} from '~domain/documents/files';
import {LOGO_LENGTH} from '~domain/records/logos/kind';
import {pickFrom} from '~hooks/picking';
import {useDevice} from '~hooks/useDevice';
import {useBusiness} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {showToast} from '~utils/notices';
import {createStep, ifUnchanged, updateStep} from '~utils/steps';

// Tried in turn until one is small enough. A PNG may have a clear background, so it stays one.
const SIDES = [600, 420, 300, 180];

const shrunk = async (files, source, size) => {
  const small = await files.shrink(source, size);
  try {
    const {sizeBytes} = await files.inspect(small);
    return (
      sizeBytes * 4 <= LOGO_LENGTH * 3 &&
      btoa(await files.read(small, 0, sizeBytes))
    );
  } finally {
    await files.release(small);
  }
};

const dataOf = async (files, source) => {
  const isJpeg =
    typeByHead((await files.inspect(source)).head) === 'image/jpeg';
  const format = isJpeg ? 'image/jpeg' : 'image/png';
  for (const side of SIDES) {
    const data = await shrunk(files, source, {side, format, quality: 90}).catch(
      () => null,
    );
    if (data) {
      return data;
    }
  }
  throw new Error(
    'That file could not be read as a picture. Choose a PNG or a JPEG.',
  );
};

export const useLogo = () => {
  const device = useDevice();
  const {id, logoId} = useBusiness();
  const save = useSave();
  const stepTo = logo => updateStep('business', id, {logoId: logo});

  const choose = async () => {
    const [picked] = await pickFrom(device, 'library', {many: false});
    if (picked) {
      const source = await picked.open();
      const data = await dataOf(device.files, source).finally(() =>
        device.files.release(source),
      );
      const logo = createStep('logos', {data});
      await save([logo, stepTo(logo.id)]);
      showToast('Logo saved');
    }
  };

  const remove = async () => {
    await save(stepTo(null));
    showToast('Logo removed', {
      action: {label: 'Undo', onPress: () => save(ifUnchanged(stepTo(logoId)))},
    });
  };

  return {logoId, choose, remove};
};
