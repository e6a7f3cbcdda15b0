import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';

/** Keeps what is too large for the database. The bytes under an id never change. */
export interface Files {
  save: (id: string, bytes: Readable) => Promise<void>;
  has: (id: string) => Promise<boolean>;
  /** For a small file. */
  read: (id: string) => Promise<Buffer>;
  /** Does nothing if there is no such file. */
  remove: (id: string) => Promise<void>;
  /** Heeds the request's range and conditions. Null if there is no such file. */
  serve: (id: string, request: IncomingMessage) => Promise<FileReply | null>;
}

export interface FileReply {
  statusCode: number;
  /** The caller knows the file's type, and adds it. */
  headers: Record<string, string>;
  stream: Readable;
}
