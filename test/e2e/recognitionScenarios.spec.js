import {violationScenarios} from '../../dev/drive/violationScenarios.js';
import {analyseVideo} from '../../dev/engine/analyseVideo.js';
import {driveVideo} from '../support/driveFiles.js';
import {expect, test} from '../support/engineFixture.js';

const SMALL = {width: 960, height: 540, fps: 10};

// An innocent verdict must come from having seen the manoeuvre, not from having seen nothing.
const LAWFUL_REASONS = {
  dashedChange: 'lawfulChange',
  dashedSide: 'lawfulChange',
  ownCrossing: 'nothingSeen',
  stopAtRed: 'waitedAtRed',
  green: 'nothingSeen',
  amber: 'notRed',
};

for (const [scenario, {label, verdict, eventSec}] of Object.entries(violationScenarios)) {
  test(`${label}: ${verdict}`, async ({engine}) => {
    const {findings} = await analyseVideo(engine, await driveVideo({scenario, ...SMALL}), [
      'vehicles',
    ]);
    const accusations = findings.filter(({kind}) => kind !== 'none');
    if (verdict === 'none') {
      expect(accusations).toEqual([]);
      expect(findings.map(({reason}) => reason)).toContain(LAWFUL_REASONS[scenario]);
    } else {
      expect(accusations).toMatchObject([{kind: verdict, sec: expect.closeTo(eventSec, 0)}]);
    }
  });
}
