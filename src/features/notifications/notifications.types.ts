/** Tells the reader of new posts. A version that uses a push vendor could replace the local one. */
export interface PushService {
  /** Asks for permission, and gives whether it was granted. */
  register(): Promise<boolean>;
  setEnabled(enabled: boolean): void;
  /** Tells which post a tapped notification was about. Gives a function that stops. */
  onOpen(listener: (postId: number) => void): () => void;
}
