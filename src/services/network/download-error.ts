type DownloadFailure =
  | "unreachable"
  | "too-slow"
  | "too-large"
  /** The server answered with an HTTP error, kept in `status`. */
  | "refused"
  /** Raised by whoever reads the bytes, when they are not what was asked for. */
  | "wrong-content"
  | "cancelled";

/** Any failure to get something from the network. Its message is a sentence for the user. */
export class DownloadError extends Error {
  override readonly name = "DownloadError";

  constructor(
    readonly failure: DownloadFailure,
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}
