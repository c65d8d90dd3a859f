import { errorTypeSchema, stackFrameSchema, USAGE, type Crash } from '@crews/contract';
import { parse } from 'stacktrace-parser';

const HERMES_BYTECODE = 'address at ';

/** An error's type and places, without its message, which can hold typed text. */
export function crashOf(error: unknown, screen: Crash['screen']): Crash {
  if (!(error instanceof Error)) return { type: 'Error', screen, frames: [] };
  // The stack begins with the message, and a line of that could pass for a frame.
  const stack = error.stack?.replace(error.message, '') ?? '';
  const frames = parse(stack.replaceAll(HERMES_BYTECODE, '')).flatMap(
    ({ methodName, lineNumber, column }) => {
      const name = stackFrameSchema.shape.name.safeParse(methodName).data ?? null;
      return stackFrameSchema.safeParse({ name, line: lineNumber, column }).data ?? [];
    },
  );
  return {
    type: errorTypeSchema.safeParse(error.name).data ?? 'Error',
    screen,
    frames: frames.slice(0, USAGE.maxFrames),
  };
}
