/** A failure that the developer can fix; reported as one line, without a stack trace. */
export class StackError extends Error {}
