/** A WebSocket that opens at once and acknowledges each client event with its own data. */
export class EchoSocket {
  static OPEN = 1;

  constructor() {
    queueMicrotask(() => {
      this.readyState = EchoSocket.OPEN;
      this.onopen?.();
    });
  }

  send(frame) {
    const { type, data, requestId } = JSON.parse(frame);
    const reply = requestId ? { type: 'ack', data: { requestId, result: data } } : { type, data };
    queueMicrotask(() => this.onmessage?.({ data: JSON.stringify(reply) }));
  }

  close() {
    this.readyState = undefined;
  }
}
