/** A client that cannot set headers offers two subprotocols: this name, then its session token. */
export const SOCKET_SUBPROTOCOL = 'intray';
export const SESSION_ENDED_CLOSE_CODE = 4401;
