import { isLoopback } from './addresses.js';

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip|true-client-ip)$/;

const namesThisComputer = (url) => URL.canParse(url) && isLoopback(new URL(url).hostname);

/** Under `jobsite local` anyone can sign in, so no tunnel, proxy or other site's page may reach it. */
export const isFromThisComputer = ({ headers }) =>
  namesThisComputer(`http://${headers.host}`) &&
  (headers.origin === undefined || namesThisComputer(headers.origin)) &&
  !Object.keys(headers).some((name) => PROXY_HEADER.test(name));
