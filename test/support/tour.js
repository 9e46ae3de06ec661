import {readdirSync, readFileSync} from 'node:fs';
import {driveVideo} from './driveFiles.js';
import {mapSettled} from './mapPage.js';

const LOCALES = new URL('../../Application/Mobile/locales/', import.meta.url);
const SLOW = {timeout: 200_000};

/** Gives, for one of the app's English texts, the pattern of a name that has it in `language`. */
function createPhrasebook(language) {
  const read = path => JSON.parse(readFileSync(new URL(path, LOCALES)));
  const pair = (english, other) =>
    typeof english === 'string'
      ? [[english, other]]
      : Object.keys(english).flatMap(key => pair(english[key], other[key]));
  const pairs = readdirSync(new URL('en', LOCALES))
    .filter(file => file.endsWith('.json'))
    .flatMap(file => pair(read(`en/${file}`), read(`${language}/${file}`)));
  return text =>
    new RegExp(
      `(^|, )(${[text, ...pairs.filter(([english]) => english === text).map(([, other]) => other)].join('|')})($|[\\s,，])`,
    );
}

/**
 * Walks from a first launch through every screen, against a server with the sample spots.
 * `visit(name, open)` must await `open()`, which presses what leads to the screen and waits for it.
 */
export async function tour(page, visit, language = 'en') {
  const say = createPhrasebook(language);
  const find = (role, text) =>
    page.getByRole(role, {name: typeof text === 'string' ? say(text) : text}).first();
  const button = text => find('button', text);
  const press = async (...texts) => {
    for (const text of texts) await button(text).click(SLOW);
  };
  const open = (name, control, landmark) =>
    visit(name, async () => {
      await (control.click ? control : button(control)).click(SLOW);
      await (landmark.waitFor ? landmark : button(landmark)).waitFor(SLOW);
    });
  const title = text => find('heading', text);
  const video = await driveVideo({scenario: 'solidCrossing'});
  page.on('filechooser', chooser => chooser.setFiles(video));

  await visit('welcome', () => button('Agree and continue').waitFor());
  await open('legal', 'Privacy policy', title('Privacy policy'));
  await press('Back');
  await open('home', 'Agree and continue', 'Record');
  await open('library', find('tab', 'Videos'), 'Import videos');

  await open('imported', 'Import videos', find('link', /solidCrossing/));
  await open('clip', find('link', /solidCrossing/), 'Play');
  await find('radio', 'KS24TRX').click(SLOW);
  await open('result', 'Auto-recognise', page.getByRole('article'));
  await open('violationClip', 'Save clip', 'Save violation clip');
  await press('Back');
  await open('evidence', 'Export evidence', 'Prepare the files');
  await open('evidenceReady', 'Prepare the files', 'Copy the summary');
  await press('Back', 'Back');
  await find('tab', 'Home').click();

  await open('blurSource', 'Plate Blur', 'Choose a video or photo');
  await open('blurReview', button(/solidCrossing/), 'Export');
  await open('blurResult', 'Export', 'Share');
  await press('Done');

  await open('settings', 'Settings', 'About');
  await open('deviceCheck', 'Device check', 'Run the check');
  await press('Back');
  await open('about', 'About', title('About'));
  await press('Back', 'Back');

  await open('meSignedOut', find('tab', 'Me'), 'Sign in');
  await open('signIn', 'Sign in', 'Sign in with Apple');
  await open('me', 'Sign in with Apple', 'Profile centre');
  await open('vip', 'VIP Membership', 'Restore purchases');
  await press('Back');
  await open('submissions', 'My submissions', title('My submissions'));
  await press('Back');
  await open('profile', 'Profile centre', 'Account management');
  await open('account', 'Account management', 'Delete account');
  await open('deleteAccount', 'Delete account', 'Continue');
  await press('Back', 'Back', 'Back');

  await visit('map', async () => {
    await find('tab', 'Parking').click();
    await page.frameLocator('[name=map]').locator('canvas').waitFor();
    await mapSettled(page.frame('map'));
  });
  await open('spotList', 'Show list', button(/\d ?(k?m|米|公里) · /));
  await open('spot', button(/\d ?(k?m|米|公里) · /), 'Navigate');
  await open('correction', 'Suggest correction', 'Send');
  await press('Back');
  await open('report', 'Report', 'Send');
  await press('Back', 'Back');
  await open('contribute', 'Add a spot', 'Submit');
  await open('spotCamera', 'Take photos', 'Take photo');
  await press('Done', 'Back');
  await find('tab', 'Home').click();

  const words = text => page.getByText(say(text)).filter({visible: true}).first();
  await open('warning', 'Slow-Vehicle Warning', words('Approach'));
  await press('Back');
  await open('gimbal', 'Gimbal Follow', 'Start following');
  await press('Back');

  await open('record', 'Record', 'Start recording');
  await open(
    'recording',
    'Start recording',
    page.getByRole('timer').filter({hasText: /0:(0[2-9]|[1-5])/}),
  );
  await press('Stop recording');
  await page.getByRole('link').nth(1).waitFor();
}
