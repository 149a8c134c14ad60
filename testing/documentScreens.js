// Steps through the document screens, for browser tests.

export const pictureFile = (buffer, name = 'picture.jpg') => ({
  name,
  buffer,
  mimeType: 'image/jpeg',
});

// Taps `control`, and answers the camera or picker that it opens.
export const tapAndChoose = async (page, control, files) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    control.tap(),
  ]);
  await chooser.setFiles(files);
};

export const openJobTab = async (page, job, tab) => {
  await page.goto(`jobs/${job.id}?tab=${tab.toLowerCase()}`);
  await page.getByRole('tab', {name: tab, selected: true}).waitFor();
};
