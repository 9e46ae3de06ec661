const JOB_TIMEOUT = {timeout: 200_000};

/** From the blur screen's first page, picks `path`. */
export async function pickForBlur(page, phone, path) {
  const chooser = page.waitForEvent('filechooser');
  await phone.button('Choose a video or photo').click();
  await (await chooser).setFiles(path);
}

/** From Home, takes `path` as far as the review editor. */
export async function reviewForBlur(page, phone, path, tile = 'Plate Blur') {
  await phone.button(tile).click();
  await pickForBlur(page, phone, path);
  await phone.button('Export').waitFor(JOB_TIMEOUT);
}

/** Exports what is under review, and saves what reaches the photo library as `path`. */
export async function exportBlur(page, phone, path) {
  const download = page.waitForEvent('download', JOB_TIMEOUT);
  await phone.button('Export').click(JOB_TIMEOUT);
  await (await download).saveAs(path);
  await phone.text('Saved to your photo library').waitFor();
  return path;
}
