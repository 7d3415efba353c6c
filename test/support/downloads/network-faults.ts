import type { HostExchange } from './test-host';

function sendMostOfBody({ response, body }: HostExchange, onSent?: () => void): void {
  response.writeHead(200, { 'Content-Length': body.length });
  response.write(body.subarray(0, body.length * 0.8), onSent);
}

function createStatusFault(status: number) {
  return ({ response }: HostExchange) => void response.writeHead(status).end();
}

export const NETWORK_FAULTS = {
  dropBeforeHeaders: ({ response }: HostExchange) => void response.destroy(),
  dropInBody: (exchange: HostExchange) =>
    sendMostOfBody(exchange, () => exchange.response.destroy()),
  stallBeforeHeaders: () => undefined,
  stallInBody: (exchange: HostExchange) => sendMostOfBody(exchange),
  truncateBody: ({ response, body }: HostExchange) =>
    void response.end(body.subarray(0, body.length / 2)),
  corruptBody({ response, body }: HostExchange) {
    const corruptBytes = Uint8Array.from(body);
    corruptBytes[Math.floor(body.length / 2)] ^= 0xff;
    response.end(corruptBytes);
  },
  sendCaptivePortal: ({ response }: HostExchange) =>
    void response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>Sign in</html>'),
  send403: createStatusFault(403),
  send404: createStatusFault(404),
  send429: createStatusFault(429),
  send500: createStatusFault(500),
};
