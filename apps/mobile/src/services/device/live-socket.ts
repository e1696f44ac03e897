import type { LiveSocket } from '../live-socket';

export function createLiveSocket(apiUrl: string): LiveSocket {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/+$/, '')}/live`;
  return {
    connect(token, { onOpen, onMessage, onClose }) {
      // As a subprotocol, the token stays out of the URL and so out of access logs.
      const socket = new WebSocket(url, ['bearer', token]);
      socket.onopen = onOpen;
      socket.onmessage = ({ data }) => onMessage(String(data));
      socket.onclose = ({ code }) => onClose(code);
      return () => {
        // Android ignores close() during the handshake, so a socket that opens later is closed then.
        socket.onopen = () => socket.close();
        socket.onmessage = socket.onclose = null;
        if (socket.readyState === WebSocket.OPEN) socket.close();
      };
    },
  };
}
