import { Refusal as ServerRefusal, Unreachable } from '@crews/contract';
import { MAX_CHALLENGE_DAYS, MAX_COUNT } from '@crews/core';
import { Refusal } from '../commands/refusal';
import { isDiskFull } from '../store/failures';
import type { Words } from './words';

/** Why an action failed. `otherwise` is for a failure that has no words of its own. */
export function describeError({ t }: Words, error: unknown, otherwise?: string): string {
  if (error instanceof Refusal) return t(`refusal.${error.code}`);
  if (error instanceof ServerRefusal) return t(`serverErrors.${error.code}`);
  if (error instanceof Unreachable) return t('serverErrors.unreachable');
  if (isDiskFull(error)) return t('errors.diskFull');
  return otherwise ?? t('errors.notSaved');
}

/** Turns a schema's message code into words. `maxLength` is the limit of a text field. */
export function describeInvalid(
  { t }: Words,
  code: string | undefined,
  maxLength = 0,
): string | undefined {
  switch (code) {
    case undefined:
      return undefined;
    case 'textTooLong':
      return t('invalid.textTooLong', { max: maxLength });
    case 'countTooLarge':
      return t('invalid.countTooLarge', { max: MAX_COUNT });
    case 'endTooFar':
      return t('invalid.endTooFar', { max: MAX_CHALLENGE_DAYS });
    case 'endInPast':
      return t('refusal.endInPast');
    case 'textEmpty':
    case 'textInvalid':
    case 'countInvalid':
    case 'countNegative':
    case 'countZero':
    case 'minimumAboveTarget':
    case 'stepAboveTarget':
    case 'noWeekday':
      return t(`invalid.${code}`);
    default:
      return t('invalid.other');
  }
}
