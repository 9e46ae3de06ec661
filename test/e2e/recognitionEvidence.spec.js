import {quotaMonth} from '@kerbsight/rules';
import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {expect, test} from '../support/fixtures.js';
import {describeVideo} from '../support/patternVideo.js';
import {chip, openDrive, SLOW} from '../support/recognitionFlow.js';
import {
  startRecording,
  stopRecording,
  videoRows,
  waitForRecordings,
} from '../support/recordFlow.js';

const openEvidence = page => page.getByRole('button', {name: 'Export evidence'}).click();

/** Prepares and shares everything. Checks each file against the copied summary, and returns both. */
async function shareEvidence(page, phone) {
  await phone.button('Prepare the files').click();
  await phone.button('Copy the summary').click(SLOW);
  await expect(phone.text('These files are not blurred')).toBeVisible();
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await phone.button('Share all').click();
  await expect.poll(() => downloads.length, SLOW).toBe(7);
  const pathOf = name => test.info().outputPath(name);
  await Promise.all(downloads.map(each => each.saveAs(pathOf(each.suggestedFilename()))));

  const names = (await phone.events('shared')).map(({text}) => text);
  const [{text: summary}] = await phone.events('copied');
  expect(await readFile(pathOf(names.pop()), 'utf8')).toBe(summary);
  for (const name of names) {
    const bytes = await readFile(pathOf(name));
    const hash = createHash('sha256').update(bytes).digest('hex');
    expect(summary).toContain(`${name} (${bytes.length} bytes)\nSHA-256 ${hash}`);
  }
  return {names, summary};
}

test('with no use left, recognition offers VIP but evidence is free and invents nothing', async ({
  page,
  phone,
}) => {
  const month = quotaMonth(new Date());
  const state = {deviceId: 'phone', ledgers: {[month]: {month, used: 3}}};
  await phone.open({storage: {quota: {version: 1, state}}, controls: {device: {online: false}}});
  await openDrive(page, phone, {scenario: 'green', seconds: 3});
  await chip(page, 'KS24TRX').click(SLOW);
  await phone.button('Auto-recognise').click();
  await expect(phone.button('Get VIP')).toBeVisible();
  await phone.button('Not now').click();

  await openEvidence(page);
  await expect(phone.text('Time and place unknown')).toBeVisible();
  const {names, summary} = await shareEvidence(page, phone);
  expect(names.map(name => name.replace('kerbsight-evidence-', ''))).toEqual([
    'original.mp4',
    'stamped.mp4',
    'still-1.jpg',
    'still-2.jpg',
    'still-3.jpg',
    'plate.jpg',
  ]);
  expect(summary).toContain(
    'Plate: KS24TRX\nTime: unknown (imported video)\nPlace: unknown (imported video)',
  );
});

test('evidence of a recording joins its segments and gives the time, place and speed', async ({
  page,
  phone,
}) => {
  await phone.open({controls: {camera: {segmentSec: 3, fps: 10}}});
  await startRecording(page, phone);
  await phone.set('camera', {impacts: 1});
  await waitForRecordings(page, 3);
  await stopRecording(page, phone);
  await videoRows(page).filter({hasText: 'Impact'}).click();
  await expect(page.getByRole('button', {name: /^Impact 0:0\d/})).toBeVisible();
  await phone.button('Back').click();
  await videoRows(page).nth(2).click();
  await expect(phone.text('40 km/h')).toBeVisible();
  await chip(page, 'KS24TRX').waitFor(SLOW);

  await openEvidence(page);
  await chip(page, 'KS24TRX').click();
  await expect(phone.text(/Recorded .* ago/)).toBeVisible();
  await expect(phone.text(/joined from [23] segments/)).toBeVisible();
  const {names, summary} = await shareEvidence(page, phone);
  expect(summary).toMatch(
    /Plate: KS24TRX\nTime: 20\d\d-.* UTC.*\nPlace: \d+\.\d{5}°.*\n.*40 km\/h/,
  );
  expect(summary).toContain('Two segments are joined');
  const {times} = await describeVideo(test.info().outputPath(names[0]));
  expect(times.at(-1) / 1e4).toBeGreaterThan(4);
});
