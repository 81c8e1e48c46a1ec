/** Field rules for zod schemas. Messages are functions, so they follow the current language. */
import { t } from 'i18next';
import { z } from 'zod';

export function buildOptionalText(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => t('validation.tooLong', { maxLength }) });
}

export function buildRequiredText(
  maxLength: number,
  getMissingMessage: () => string,
) {
  return buildOptionalText(maxLength).min(1, { error: getMissingMessage });
}
