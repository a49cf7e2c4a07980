import { isUtf8 } from 'node:buffer';
import { TextDecoder } from '@exodus/bytes/encoding.js';

// U+FFFD stands for bytes that could not be read, but replies also quote it. One that was written travels as this
// character, which Unicode reserves for such private use, until the email has been judged.
const WRITTEN = '\uFDD1';

// postal-mime decodes with the global TextDecoder, and Node 20's misreads windows-1252. Mail is read in its own thread.
globalThis.TextDecoder = class extends TextDecoder {
  decode(bytes, options) {
    const text = super.decode(bytes, options);
    return text.includes('\uFFFD') && isUtf8(bytes) && this.encoding === 'utf-8'
      ? text.replaceAll('\uFFFD', WRITTEN)
      : text;
  }
};

// Only now, because it makes decoders as it loads.
export const { default: PostalMime, decodeWords } = await import('postal-mime');

export const markWrittenEntities = (html) => html.replace(/&#(65533|xFFFD);/gi, WRITTEN);

export const hasLostCharacters = (text) => text.includes('\uFFFD');

export const asWritten = (text) => text.replaceAll(WRITTEN, '\uFFFD');
