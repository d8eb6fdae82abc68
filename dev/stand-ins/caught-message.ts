/** A message that a stand-in received in place of its recipient. */
export interface CaughtMessage {
  channel: 'email' | 'sms' | 'push';
  to: string;
  text: string;
}

export type MessageListener = (message: CaughtMessage) => void;
