/** @jest-environment node */
function buildNumbersOf(version, env = {}) {
  jest.resetModules();
  jest.doMock('../package.json', () => ({version}));
  const replaced = jest.replaceProperty(process, 'env', env);
  const {ios, android} = require('../app.config');
  replaced.restore();
  return [ios.buildNumber, android.versionCode];
}

test('the build number rises with the version, unless it is set', () => {
  expect(buildNumbersOf('1.0.0')).toEqual(['10000', 10000]);
  expect(buildNumbersOf('1.12.3', {BUILD_NUMBER: ''})).toEqual(['11203', 11203]);
  expect(buildNumbersOf('1.0.0', {BUILD_NUMBER: '20270108'})).toEqual(['20270108', 20270108]);
});
