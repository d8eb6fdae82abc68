export interface MailSender {
  send: (message: { to: string; subject: string; text: string }) => Promise<void>;
}

export interface SmsSender {
  /** `to` is in E.164. After a timeout the message may still arrive, so callers do not resend. */
  send: (message: { to: string; text: string }) => Promise<void>;
}
