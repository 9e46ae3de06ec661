import {driveVideo} from './driveFiles.js';
import {importVideos, videoRows} from './recordFlow.js';

export const SLOW = {timeout: 200_000};

export const chip = (page, name) => page.getByRole('radio', {name, exact: true});

/** Imports a simulated drive and opens it. */
export async function openDrive(page, phone, drive) {
  await importVideos(page, phone, await driveVideo(drive));
  await videoRows(page).filter({hasText: drive.scenario}).first().click(SLOW);
}

export const usesSpent = page =>
  page.evaluate(() => {
    const ledgers = JSON.parse(localStorage.getItem('quota'))?.state.ledgers ?? {};
    return Object.values(ledgers).reduce((total, {used}) => total + used, 0);
  });
