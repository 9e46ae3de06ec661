import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import withMapApps from '../../plugins/withMapApps';
import {mapLinks} from '../../services/mapLinks';
import {TimeInput} from '../../services/TimeInput';
import {findMapApps} from '../../tools/parking/mapApps';
import {navigateTo} from '../../tools/parking/navigateTo';
import '../../tools/translations';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

const HANGZHOU = {lat: 30.25, lng: 120.16};

function setUpPhone(platform, installed) {
  jest.replaceProperty(Platform, 'OS', platform);
  Linking.canOpenURL.mockImplementation(async url => installed.test(url));
}

const linksTo = async (position, title = 'A&B (1)') =>
  Object.fromEntries(
    (await findMapApps({mapLinks}, position, title)).map(({app, url}) => [app, url]),
  );

test('in mainland China each app gets its own coordinate system', async () => {
  setUpPhone('ios', /./);
  const name = 'A%26B%20%281%29';
  expect(await linksTo(HANGZHOU)).toEqual({
    amap: `iosamap://viewMap?sourceApplication=kerbsight&poiname=${name}&lat=30.25&lon=120.16&dev=1`,
    baidu: `baidumap://map/marker?location=30.25,120.16&title=${name}&content=${name}&coord_type=wgs84&src=ios.kerbsight.kerbsight`,
    apple: 'https://maps.apple.com/?daddr=30.24766,120.164678&dirflg=d',
    google: 'comgooglemaps://?daddr=30.24766,120.164678&directionsmode=driving',
  });
});

test.each([
  ['Hong Kong', 22.3, 114.17],
  ['Macau', 22.19, 113.54],
  ['Taipei', 25.04, 121.5],
  ['Seoul', 37.56, 126.97],
  ['Bangkok', 13.75, 100.5],
  ['Montevideo', -34.9, -56.18],
])('%s is not shifted', async (_, lat, lng) => {
  setUpPhone('ios', /^$/);
  expect(await linksTo({lat, lng})).toEqual({
    apple: `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
  });
});

test("Android offers its default app, and Amap's site where Amap is missing", async () => {
  setUpPhone('android', /^geo:/);
  expect(await linksTo(HANGZHOU, 'Lot')).toEqual({
    system: 'geo:30.25,120.16?q=30.25,120.16(Lot)',
    amapWeb:
      'https://uri.amap.com/marker?position=120.16,30.25&name=Lot&coordinate=wgs84&callnative=1',
  });
  await navigateTo({mapLinks}, {lat: 1, lng: 2, addressText: 'Lot'});
  expect(Linking.openURL).toHaveBeenCalledWith('geo:1,2?q=1,2(Lot)');
});

test.each([
  ['ios', 'infoPlist', {LSApplicationQueriesSchemes: ['weixin']}],
  ['android', 'manifest', {manifest: {queries: [{package: ['weixin']}]}}],
])('the %s build declares every scheme that is asked about', async (platform, mod, modResults) => {
  setUpPhone(platform, /./);
  const schemes = Object.values(await linksTo(HANGZHOU))
    .map(url => url.split(':')[0])
    .filter(scheme => scheme !== 'https');
  const config = withMapApps({});
  const declared = JSON.stringify(
    (await config.mods[platform][mod]({...config, modRequest: {}, modResults})).modResults,
  );
  expect(schemes).toHaveLength(3);
  for (const scheme of [...schemes, 'weixin']) expect(declared).toContain(`"${scheme}"`);
});

test.each([
  ['ios', DateTimePicker],
  ['android', DateTimePickerAndroid.open],
])('the %s time picker takes and gives HH:MM', (platform, picker) => {
  setUpPhone(platform, /./);
  const onChange = jest.fn();
  render(<TimeInput label="From" value="20:05" onChange={onChange} />);
  if (platform === 'android') fireEvent.press(screen.getByText('20:05'));
  const [{mode, value, onValueChange}] = picker.mock.lastCall;
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 20, 5]);
  onValueChange({}, new Date(2027, 5, 1, 7, 30));
  expect(onChange).toHaveBeenCalledWith('07:30');
});
