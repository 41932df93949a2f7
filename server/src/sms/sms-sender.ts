export abstract class SmsSender {
  /** False when the operator has configured no gateway. */
  abstract readonly isAvailable: boolean;
  /** phoneNumber is in E.164 format. */
  abstract send(phoneNumber: string, text: string): Promise<void>;
}
