import { readServerAddress } from './serverAddress';

it.each([
  ['life.example.com', 'https://life.example.com'],
  [' HTTPS://Life.Example.com/ ', 'https://life.example.com'],
  ['https://example.com/life/app/', 'https://example.com/life'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['１９２．１６８．１．２０：３０００', 'http://192.168.1.20:3000'],
  ['http://10.0.2.2:3000/app/', 'http://10.0.2.2:3000'],
  ['http://100.101.3.4', 'http://100.101.3.4'],
  ['localhost:3000', 'http://localhost:3000'],
  ['nas.local', 'http://nas.local'],
])('reads %s', (typed, url) => {
  expect(readServerAddress(typed)).toEqual({ ok: true, url });
});

it.each([
  [' ', 'required'],
  ['ftp://example.com', 'badAddress'],
  ['my server', 'badAddress'],
  ['http://localhost@example.com', 'badAddress'],
  ['http://example.com', 'needsHttps'],
  ['http://172.32.0.1', 'needsHttps'],
  ['http://10.example.com', 'needsHttps'],
])('refuses %s as %s', (typed, code) => {
  expect(readServerAddress(typed)).toEqual({ ok: false, code });
});
