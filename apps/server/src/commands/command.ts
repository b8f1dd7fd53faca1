import { parseArgs, type ParseArgsConfig } from 'node:util';
import type { DatabaseContext } from '../context';
import { ConfigurationError } from '../settings';

/** Validates the arguments, and returns the action. The action's result is printed. */
export type Command = (args: string[]) => Promise<(context: DatabaseContext) => Promise<string>>;

export function parseOptions<const Options extends ParseArgsConfig['options']>(
  args: string[],
  options: Options,
) {
  try {
    return parseArgs({ args, options }).values;
  } catch (error) {
    throw error instanceof TypeError ? new ConfigurationError(error.message) : error;
  }
}
