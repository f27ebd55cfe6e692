/** Something that the operator must put right. A command prints the message alone and exits. */
export class OperatorError extends Error {}
