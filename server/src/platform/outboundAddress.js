import ipaddr from 'ipaddr.js';

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');
const NAT64 = ipaddr.parseCIDR('64:ff9b::/96');

const isInside = (address, network) =>
  address.kind() === network[0].kind() && address.match(network);

// An IPv4 address inside an IPv6 one is judged as the IPv4 host it reaches.
const destinationOf = text => {
  const address = ipaddr.process(text);
  return isInside(address, NAT64)
    ? ipaddr.fromByteArray(address.toByteArray().slice(12))
    : address;
};

const isPublic = address =>
  address.range() === 'unicast' &&
  (address.kind() === 'ipv4' || isInside(address, GLOBAL_IPV6));

/**
 * Builds the rule for where a tenant's URL may lead. The rule takes an IP
 * address and a protocol and answers 'allowed', 'private' or 'unencrypted'.
 */
export const createAddressRule = allow => {
  const networks = allow.map(cidr => ipaddr.parseCIDR(cidr));

  return (ip, protocol) => {
    const address = destinationOf(ip);
    if (networks.some(network => isInside(address, network))) {
      return 'allowed';
    }
    if (!isPublic(address)) {
      return 'private';
    }
    return protocol === 'https:' ? 'allowed' : 'unencrypted';
  };
};
