// A browser's file input stands for the camera, the photo library and the file picker.

const choose = attributes =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.entries({type: 'file', hidden: true, ...attributes})
      .filter(([, value]) => value)
      .forEach(attribute => input.setAttribute(...attribute));
    const finish = () => {
      input.remove();
      resolve(
        [...input.files].map(file => ({
          name: attributes.capture ? undefined : file.name,
          mimeType: file.type,
          sizeBytes: file.size,
          open: async () => file,
        })),
      );
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari forgets an input that is not in the page.
    document.body.append(input);
    input.click();
  });

export const fromCamera = () =>
  choose({accept: 'image/*', capture: 'environment'});
export const fromLibrary = ({many}) =>
  choose({accept: 'image/*', multiple: many});
export const fromFiles = ({many}) => choose({multiple: many});

// A page that was closed behind the camera cannot reach its picture.
export const interruptedShot = async () => null;
