const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Keeps `GET /events` open, reconnecting with exponential backoff, until the returned function is
 * called. Events sent while the socket is closed are lost, so `onOpen` must refetch.
 */
export function subscribeToServerEvents({ apiUrl, openSocket, token, onOpen, onEvent, onClose }) {
  const url = `${apiUrl.replace(/^http/, 'ws')}/events`;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let reconnectTimer;
  let socket;

  function connectSocket() {
    socket = openSocket(url, ['bearer', token]);
    socket.onopen = () => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      onOpen();
    };
    socket.onmessage = (message) => onEvent(JSON.parse(message.data));
    socket.onclose = () => {
      // Jitter spreads the reconnections of all phones after a server restart.
      reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      onClose();
    };
  }

  connectSocket();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
