import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/** Returns an IPv4 address unchanged, and the /64 of an IPv6 address, because one client owns all of it. */
export function getNetworkPrefix(ipAddress) {
  if (!isIPv6(ipAddress) || ipAddress.startsWith('::ffff:')) return ipAddress;

  const [leadingGroups, trailingGroups = []] = ipAddress.split('::').map((part) => part.match(/\w+/g) ?? []);
  const omittedGroupCount = IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length;
  const omittedGroups = Array.from({ length: omittedGroupCount }, () => '0');
  return [...leadingGroups, ...omittedGroups, ...trailingGroups].slice(0, PREFIX_GROUP_COUNT).join(':');
}
