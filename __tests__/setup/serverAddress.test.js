import { setupURLPolyfill } from 'react-native-url-polyfill';
import { readServerAddress } from '../../src/utils/serverAddress';

// The parser that tablets run, not Node's.
setupURLPolyfill();

const tablet = { allowLoopbackHttp: false };
const preview = { allowLoopbackHttp: true };

test.each([
  'https://rooms.example.com/t/acme',
  'rooms.example.com/t/acme',
  'HTTPS://Rooms.Example.com/T/Acme',
  ' rooms. example. com/t/acme\u00a0\n',
  'rooms.example.com/t/acme//',
  'https:/rooms.example.com:443/t/acme',
  'rooms.example.com/t/acme/console/fleet?search=a#top',
])('reads %j', typed => {
  expect(readServerAddress(typed, tablet)).toEqual({
    serverUrl: 'https://rooms.example.com/t/acme',
  });
});

test.each([
  ['rooms:8443/t/acme', tablet, 'https://rooms:8443/t/acme'],
  ['localhost:3000/t/acme', tablet, 'https://localhost:3000/t/acme'],
  ['localhost:3000/t/acme', preview, 'http://localhost:3000/t/acme'],
  ['http://[::1]:3000/t/acme', preview, 'http://[::1]:3000/t/acme'],
])('keeps the port of %j on %j', (typed, device, serverUrl) => {
  expect(readServerAddress(typed, device)).toEqual({ serverUrl });
});

test.each([
  ['  ', tablet, 'no_address'],
  ['HTTP://rooms.example.com/t/acme', tablet, 'not_https'],
  ['http://localhost/t/acme', tablet, 'not_https'],
  ['http://rooms.example.com/t/acme', preview, 'not_https'],
  ['http://localhost.example.com/t/acme', preview, 'not_https'],
  ['ftp://rooms.example.com/t/acme', tablet, 'not_https'],
  ['https://', tablet, 'unreachable'],
  ['rooms.example.com:port', tablet, 'unreachable'],
  ['rooms.example.com@other.example/t/acme', tablet, 'unreachable'],
])('refuses %j on %j', (typed, device, refusal) => {
  expect(readServerAddress(typed, device)).toEqual({ refusal });
});
