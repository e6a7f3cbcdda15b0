export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the mail was not taken. The error is logged, so it must not quote the mail. */
  send: (mail: Mail) => Promise<void>;
}
