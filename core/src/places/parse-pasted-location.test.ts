import { expect, test } from 'vitest';

import { parsePastedLocation } from './parse-pasted-location';

function expectCoordinates(text: string, latitude: number, longitude: number) {
  expect(parsePastedLocation(text)).toEqual({
    kind: 'coordinates',
    coordinates: { latitude: expect.closeTo(latitude, 6), longitude: expect.closeTo(longitude, 6) },
  });
}

// 37.5735° is 37° 34.41′, or 37° 34′ 24.6″. 32.7745° is 32° 46.47′, or 32° 46′ 28.2″.
test.each([
  '37.5735, 32.7745',
  '37.5735,32.7745',
  ' 37.5735\t32.7745\n',
  '(37.5735000, 32.7745000)',
  '[37.5735, 32.7745]',
  '(37,5735000, 32,7745000)',
  '37,5735 32,7745',
  '37,5735,32,7745',
  '37,5735; 32,7745',
  '37.57350° N, 32.77450° E',
  '\u200e37,57350°\u00a0K, 32,77450°\u00a0D',
  '32.7745e 37.5735n',
  `37°34'24.6"N 32°46'28.2"E`,
  `37°34'24,6"K 32°46'28,2"D`,
  '37° 34′ 24.6″ N, 32° 46′ 28.2″ E',
  '37º34’24.6”K 32º46’28.2”D',
  `37°34'24.6'' 32°46'28.2''`,
  '37 34 24.6 N 32 46 28.2 E',
  `N37°34.410' E032°46.470'`,
])('reads the coordinates %s', (text) => {
  expectCoordinates(text, 37.5735, 32.7745);
});

test.each([
  '-0.5, -58.25',
  '−0,5 −58,25',
  `0°30'S 58°15'W`,
  '0,5° G, 58,25° B',
  `-0°30' -58°15'`,
  'geo:-0.5,-58.25',
])('reads the southern and western hemispheres in %s', (text) => {
  expectCoordinates(text, -0.5, -58.25);
});

test.each([
  'geo:37.5735,32.7745,1010;u=35',
  'https://www.google.com/maps/@37.5735,32.7745,15z',
  'google.com/maps/@37.5735,32.7745,812m/data=!3m1!1e3',
  'https://www.google.com/maps/search/tarla/@37.5735,32.7745,15z',
  'https://maps.google.com/maps?q=37.5735%2C32.7745&z=17&hl=tr',
  'https://maps.google.com/?q=loc:37.5735,32.7745',
  'https://www.google.com/maps/search/?api=1&query=37.5735%2C32.7745',
  'https://www.google.com/maps/search/37.5735,+32.7745?entry=tts',
  'https://maps.apple.com/?ll=37.5735,32.7745&q=Dropped%20Pin',
  'https://maps.apple.com/frame?center=37.5735%2C32.7745&span=0.01%2C0.01',
  'https://yandex.com.tr/harita/?ll=32.7745%2C37.5735&z=16',
  'https://www.openstreetmap.org/#map=16/37.5735/32.7745',
  'Çumra, Konya https://maps.google.com/?q=37.5735,32.7745',
  `37°34'24.6"N 32°46'28.2"E\nhttps://maps.app.goo.gl/AbCdEf123`,
])('reads the link %s', (text) => {
  expectCoordinates(text, 37.5735, 32.7745);
});

test.each([
  'geo:0,0?q=37.5735,32.7745(Tarla)',
  'https://www.google.com/maps/place/%C3%87umra/@37.6,32.7,13z/data=!4m6!3m5!8m2!3d37.5735!4d32.7745',
  'https://www.google.com/maps/place/A/@37.6,32.7,9z/data=!1m2!3d37.87!4d32.49!8m2!3d37.5735!4d32.7745',
  `https://www.google.com/maps/place/37%C2%B034'24.6%22N+32%C2%B046'28.2%22E/@37.6,32.7,13z`,
  'https://www.google.com/maps/dir/37.87,32.49/37.5735,32.7745/@37.6,32.7,11z',
  'https://maps.apple.com/place?center=37.6,32.7&coordinate=37.5735,32.7745&name=Marked%20Location',
  'https://yandex.com.tr/harita/?ll=32.7%2C37.6&whatshere%5Bpoint%5D=32.7745%2C37.5735&z=13',
  'https://yandex.com/maps/?ll=32.7,37.6&pt=32.7745,37.5735,pm2rdm',
  'https://yandex.com.tr/maps/?ll=32.7%2C37.6&mode=search&text=37.5735%2C32.7745',
  'https://yandex.com.tr/harita/?ll=32.7%2C37.6&rtext=37.87%2C32.49~37.5735%2C32.7745',
  'https://www.openstreetmap.org/?mlon=32.7745&mlat=37.5735#map=12/37.6/32.7',
])('prefers the pin to the center of the view in %s', (text) => {
  expectCoordinates(text, 37.5735, 32.7745);
});

test.each([
  'https://maps.app.goo.gl/AbCdEf123',
  'https://maps.apple/p/AbCdEf123',
  'https://yandex.com.tr/harita/-/AbCdEf12',
  'https://www.google.com/maps/place/%C3%87umra',
  'https://www.google.com/maps/place/%C3',
  'geo:0,0?q=Konya',
])('reports that %s contains no coordinates', (text) => {
  expect(parsePastedLocation(text)).toEqual({ kind: 'linkWithoutCoordinates' });
});

test.each([
  '',
  'Çumra',
  'Konya/Çumra',
  '9001/7',
  '37,32',
  '37.5735',
  '37.573532.7745',
  '91.5, 32.7',
  '37.5, 180.5',
  '37.5 N 32.7 N',
  '-37.5 N 32.7 E',
  `37°61'N 32°46'E`,
  `37.5°30'N 32°46'E`,
  '480112.5, 4158630.2',
])('does not read "%s" as a location', (text) => {
  expect(parsePastedLocation(text)).toEqual({ kind: 'text' });
});
