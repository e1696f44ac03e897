export interface LiveSocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(code: number): void;
}

/** One WebSocket to GET /live at a time. */
export interface LiveSocket {
  /** Returns the function that closes the socket, after which no listener is called. */
  connect(token: string, listeners: LiveSocketListeners): () => void;
}
