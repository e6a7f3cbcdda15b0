import { UnreadableFile } from './unreadable-file';

/** Decodes one file, whole or in pieces. Any other encoding is refused. */
export function utf8Decoder(): (bytes: Uint8Array, options?: { stream: boolean }) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (bytes, options) => {
    try {
      return decoder.decode(bytes, options);
    } catch (cause) {
      throw cause instanceof TypeError ? new UnreadableFile({ code: 'notUtf8' }, { cause }) : cause;
    }
  };
}
