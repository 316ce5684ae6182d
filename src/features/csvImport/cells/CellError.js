/** The cell of `field` is invalid. `message` completes a user-facing sentence about it. */
export class CellError extends Error {
  constructor(field, message) {
    super(message);
    this.field = field;
  }
}
