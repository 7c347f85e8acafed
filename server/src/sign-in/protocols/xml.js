import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import xpath from 'xpath';
import { failed } from '../refusal.js';

// Checking a signature costs time for every node, before anything is known about the sender.
const MAX_TAGS = 3000;
const MAX_ATTRIBUTES = 5000;
const MAX_DEPTH = 20;

export const select = xpath.useNamespaces({
  ds: 'http://www.w3.org/2000/09/xmldsig#',
  md: 'urn:oasis:names:tc:SAML:2.0:metadata',
  saml: 'urn:oasis:names:tc:SAML:2.0:assertion',
  samlp: 'urn:oasis:names:tc:SAML:2.0:protocol',
});

export const selectText = (path, node) =>
  select(`string(${path})`, node).trim();

const isDeeperThan = (node, levels) =>
  levels < 0 ||
  Array.from(node.childNodes).some(child => isDeeperThan(child, levels - 1));

/** `what` names the document in a refusal: "The response", "The metadata". */
export const parseXml = (xml, what) => {
  if (/<!DOCTYPE/i.test(xml)) {
    throw failed(`${what} contains a DOCTYPE.`);
  }
  if (
    xml.split('<').length > MAX_TAGS ||
    xml.split('=').length > MAX_ATTRIBUTES
  ) {
    throw failed(`${what} has too many elements.`);
  }
  let document;
  try {
    document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(
      xml.trim(),
      'text/xml',
    );
  } catch {
    throw failed(`${what} is not well-formed XML.`);
  }
  if (isDeeperThan(document, MAX_DEPTH)) {
    throw failed(`${what} is nested too deeply.`);
  }
  return document;
};
