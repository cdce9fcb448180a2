export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** @throws ApiError `email_rejected` or `service_unavailable`. */
  sendMail(message: MailMessage): Promise<void>;
}
