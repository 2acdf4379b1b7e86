/** What the device believes. Only a reply proves that the server is there. */
export interface Network {
  isConnected(): boolean;
  /** Returns the function that stops listening. */
  subscribe(onChange: () => void): () => void;
}
