import type { RealtimeConnection } from './RealtimeConnection';
import type { MessageErrorReason, MessageSendEvent } from './socketEvents';

export const ACK_TIMEOUT_MS = 10_000;

/** A reason that a retry cannot fix. */
export type RefusalReason = Exclude<
  MessageErrorReason,
  'rate_limited' | 'service_unavailable'
>;

export type MessageChannel = Pick<
  RealtimeConnection,
  'status' | 'subscribe' | 'emitEvent' | 'connectNow' | 'replaceSocket'
>;

/** After `failed` the server may or may not have stored the message. */
export type DeliveryResult =
  | { status: 'acknowledged' | 'failed' }
  | { status: 'refused'; reason: RefusalReason };

/** Emits `event` at most once, as soon as the channel is connected, and waits for the answer. */
export function deliverMessage(
  channel: MessageChannel,
  event: MessageSendEvent,
): Promise<DeliveryResult> {
  channel.connectNow();
  return new Promise(resolve => {
    const timer = setTimeout(() => {
      finishDelivery({ status: 'failed' });
      channel.replaceSocket();
    }, ACK_TIMEOUT_MS);
    const subscriptions = [
      channel.status.subscribe(handleStatus),
      channel.subscribe('message.ack', ({ client_id }) => {
        if (client_id === event.client_id) {
          finishDelivery({ status: 'acknowledged' });
        }
      }),
      channel.subscribe('message.error', ({ client_id, reason }) => {
        if (client_id === event.client_id) {
          finishDelivery(
            reason === 'rate_limited' || reason === 'service_unavailable'
              ? { status: 'failed' }
              : { status: 'refused', reason },
          );
        }
      }),
    ];

    function handleStatus(): void {
      const status = channel.status.getValue();
      if (status === 'connected') {
        channel.emitEvent('message.send', event);
      } else if (status !== 'connecting') {
        finishDelivery({ status: 'failed' });
      }
    }

    function finishDelivery(result: DeliveryResult): void {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      resolve(result);
    }

    handleStatus();
  });
}
