import * as z from 'zod';

const LOOPBACK = /^(localhost|(::ffff:)?127(\.\d{1,3}){3}|::1|\[::1\])$/i;

export const isLoopback = (host) => LOOPBACK.test(host);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);

export const isProxyList = (items) => items.every((item) => proxy.safeParse(item).success);
