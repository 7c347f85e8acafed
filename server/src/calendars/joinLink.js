import { MAX_LENGTH } from '@sidelight/rules';

const LINKS = /https?:\/\/[^\s<>"\\]{1,6000}/gi;
const CLOSING_MARKS = /[.,;:!?)\]']{1,5}$/;
const MAX_WRAPPERS = 3;

const MEETINGS = [
  /^([\w-]+\.)?teams\.(microsoft\.(com|us)|live\.com|cloud\.microsoft)\/(l\/meetup-join|meet)\/./,
  /^meet\.google\.com\/([a-z]{3}-[a-z]{4}-[a-z]{3}|lookup\/.)/,
  /^([\w-]+\.)*(zoom\.(us|com)|zoomgov\.com)\/(j|w|my|wc\/join)\/./,
  /^([\w-]+\.)+webex\.com\/((meet|join|wbxmjs\/joinservice)\/.|[\w.-]+\/j\.php)/,
];

const wrappedTarget = url => {
  if (url.hostname.endsWith('.safelinks.protection.outlook.com')) {
    return url.searchParams.get('url');
  }
  return url.hostname === 'www.google.com' && url.pathname === '/url'
    ? url.searchParams.get('q')
    : null;
};

const webLink = (text, wrappers = 0) => {
  const url = URL.parse(text);
  if (!/^https?:$/.test(url?.protocol) || url.username) {
    return null;
  }
  const target = wrappers < MAX_WRAPPERS && wrappedTarget(url);
  if (target) {
    return webLink(target, wrappers + 1);
  }
  return url.href.length <= MAX_LENGTH.url ? url : null;
};

const isMeeting = url =>
  url && MEETINGS.some(pattern => pattern.test(url.hostname + url.pathname));

const linksIn = text =>
  (text?.match(LINKS) ?? []).map(link =>
    webLink(link.replaceAll('&amp;', '&').replace(CLOSING_MARKS, '')),
  );

/**
 * `fields` are meant to hold a join link, so any web link there counts.
 * `texts` are prose or HTML, where only the known services' links do.
 */
export const findJoinLink = ({ fields, texts }) =>
  (
    fields.map(field => webLink(field ?? '')).find(Boolean) ??
    texts.flatMap(linksIn).find(isMeeting)
  )?.href ?? null;
