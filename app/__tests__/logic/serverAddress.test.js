import { readServerAddress } from '../../utils/serverAddress';

const read = (text, allowPlain = false) => readServerAddress(text, { allowPlain });

test.each([' Warehouse.Test ', 'HTTPS://warehouse.test:443/', 'https://warehouse.test/app/'])(
  '"%s" names the same server, so the same drafts',
  (text) => expect(read(text)).toEqual({ url: 'https://warehouse.test' }),
);

test('plain HTTP is for loopback and development builds only', () => {
  expect(read('http://127.0.0.1:3000')).toEqual({ url: 'http://127.0.0.1:3000' });
  expect(read('http://warehouse.test', true)).toEqual({ url: 'http://warehouse.test' });
  for (const text of ['http://warehouse.test', 'http://localhost.warehouse.test']) {
    expect(read(text)).toEqual({ problem: 'The address must start with https://' });
  }
});

test('a blank or malformed address is named', () => {
  expect(read(' ')).toEqual({ problem: 'Enter the server address' });
  expect(read('ware house')).toEqual({ problem: 'Write it like warehouse.example.com' });
});
