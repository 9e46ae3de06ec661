import {press} from '../support/accountFlow.js';
import {expect, test} from '../support/apiFixture.js';
import {exportBlur} from '../support/blurFlow.js';
import {chip, openDrive, SLOW} from '../support/recognitionFlow.js';
import {startRecording, stopRecording} from '../support/recordFlow.js';

/** Every request from the app, its pages and their workers, but for loading the app's own files. */
function watchNetwork(page) {
  const requests = [];
  page.context().on('request', request => {
    const url = new URL(request.url());
    const isOwnFile =
      request.method() === 'GET' && url.origin === new URL(process.env.APP_URL).origin;
    if (url.protocol.startsWith('http') && !isOwnFile) {
      requests.push(`${request.method()} ${url.pathname} ${request.postData() ?? ''}`.trim());
    }
  });
  return requests;
}

async function doEverythingLocal(page, phone) {
  await phone.button('Slow-Vehicle Warning').click();
  await expect(page.getByRole('img', {name: 'Vehicle ahead'})).toBeVisible(SLOW);
  await phone.button('Back').click();

  await startRecording(page, phone);
  await expect(page.getByRole('timer')).toContainText(/0:(0[2-9]|[1-5])/);
  await stopRecording(page, phone);

  await openDrive(page, phone, {scenario: 'green', seconds: 3});
  await chip(page, 'KS24TRX').click(SLOW);
  await phone.button('Auto-recognise').click();
  await expect(page.getByRole('article')).toContainText('For reference only', SLOW);

  await press(page, 'Blur and export');
  await exportBlur(page, phone, test.info().outputPath('copy.mp4'));
}

test('signed out, recording, blurring, recognition and the warning send nothing', async ({
  page,
  phone,
}) => {
  const requests = watchNetwork(page);
  await phone.open({controls: {camera: {fps: 10}}});
  await doEverythingLocal(page, phone);
  expect(requests).toEqual([]);
});

test('signed in, they send only account and quota calls', async ({
  page,
  phone,
  api,
  driverName,
}) => {
  const requests = watchNetwork(page);
  await phone.open({session: await api.signIn(driverName), controls: {camera: {fps: 10}}});
  await doEverythingLocal(page, phone);
  await expect.poll(() => requests.join()).toContain('"used":2');
  const allowed =
    /^(GET \/me|GET \/entitlements|PUT \/quota\/\d{4}-\d\d \{"used":\d(,"deviceId":"[\w-]{36}")?\})$/;
  expect(requests.filter(request => !allowed.test(request))).toEqual([]);
});
