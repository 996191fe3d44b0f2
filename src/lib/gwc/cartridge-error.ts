/** A file that is refused. Both `message` and `hint` are written for the user. */
export class CartridgeError extends Error {
  constructor(
    message: string,
    readonly hint?: string,
  ) {
    super(message);
    this.name = "CartridgeError";
  }
}

export const notACartridge = (hint?: string) => new CartridgeError("Not a valid cartridge file", hint);

export const damagedCartridge = () => notACartridge("The file is cut off or damaged. Download it again.");
