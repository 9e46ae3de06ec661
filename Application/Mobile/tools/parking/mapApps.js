import gcoord from 'gcoord';

const APP = 'kerbsight';

// The borders take a while to index, so they are loaded on first use.
const isInMainland = ({lat, lng}) =>
  require('@rapideditor/country-coder').iso1A2Code([lng, lat], {level: 'territory'}) === 'CN';

const rounded = degrees => Number(degrees.toFixed(6));

// Brackets would end a geo: link's label, and encodeURIComponent leaves them as they are.
const encode = text => encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');

/**
 * Each maps app's link to a WGS-84 position. Amap and Baidu are told the system and convert it
 * themselves. Apple and Google draw mainland China, and only that, in GCJ-02 and expect the same.
 */
function linksTo(position, title, platform) {
  const mainland = isInMainland(position);
  const wgs84 = [position.lng, position.lat];
  const [lng, lat] = wgs84.map(rounded);
  const drawn = mainland ? gcoord.transform(wgs84, gcoord.WGS84, gcoord.GCJ02) : wgs84;
  const destination = drawn.map(rounded).reverse().join();
  const name = encode(title);
  const ios = platform === 'ios';
  return {
    amap: `${platform}amap://viewMap?sourceApplication=${APP}&poiname=${name}&lat=${lat}&lon=${lng}&dev=1`,
    baidu: `baidumap://map/marker?location=${lat},${lng}&title=${name}&content=${name}&coord_type=wgs84&src=${ios ? 'ios' : 'andr'}.${APP}.${APP}`,
    apple: ios && `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
    google: ios && `comgooglemaps://?daddr=${destination}&directionsmode=driving`,
    system: !ios && `geo:${lat},${lng}?q=${lat},${lng}(${name})`,
    amapWeb:
      mainland &&
      `https://uri.amap.com/marker?position=${lng},${lat}&name=${name}&coordinate=wgs84&callnative=1`,
  };
}

/** The maps apps on this phone that can lead to `position`, as [{app, url}]. */
export async function findMapApps({mapLinks}, position, title) {
  const links = Object.entries(linksTo(position, title, mapLinks.platform()));
  const usable = await Promise.all(
    links.map(([, url]) => url && (url.startsWith('https:') || mapLinks.canOpen(url))),
  );
  const apps = links.filter((_, index) => usable[index]).map(([app, url]) => ({app, url}));
  return apps[0]?.app === 'amap' ? apps.filter(({app}) => app !== 'amapWeb') : apps;
}
