import { parseDeepLink } from './parseDeepLink';

test.each([
  [
    'keepby://add?text=Kettle%0Ahttps%3A%2F%2Fshop.example%2Fk%3Fa%3D1%26b%3D2',
    'Kettle https://shop.example/k?a=1&b=2',
  ],
  ['keepby://add?text=https://shop.example/k?a=b', 'https://shop.example/k?a=b'],
  ['keepby://add/?text=100%', '100%'],
  ['keepby://add', ''],
])('reads %s', (url, linkText) => {
  expect(parseDeepLink(url)).toEqual({ linkText });
});

test.each(['keepby://address?text=a', 'keepby://settings', 'https://add?text=a'])(
  'ignores %s',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
