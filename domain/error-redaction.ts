const ERROR_TYPE = /^([A-Z][A-Za-z]{0,40})?(Error|Exception)$/;
// Hermes writes "at name (address at file:1:2)" for bytecode, and "at name (file:1:2)" otherwise.
const STACK_FRAME = /^ {4}at [\w$.<>?]+ \((address at )?\S+:\d+:\d+\)$/;

/** Returns an error with only the type and the stack frames of `thrown`, whose message can quote user text. */
export function redactError(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const type = ERROR_TYPE.test(name) ? name : 'Error';
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(type), { name: type, stack: [type, ...frames].join('\n') });
}
