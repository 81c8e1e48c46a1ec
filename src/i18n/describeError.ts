import { t } from 'i18next';

import { isApiError } from '../api/errors';
import type { ErrorBody } from '../api/generated';
import en from './locales/en.json';

function isKnownCode(code: string | undefined): code is keyof typeof en.errors {
  return code !== undefined && code in en.errors;
}

function describeAllowedMethods(methods: ErrorBody['allowedMethods']): string {
  const names = methods.map(method => t(`signIn.methods.${method}`));
  return t('signIn.methodNotAllowed', {
    methods: names.join(t('signIn.methodSeparator')),
  });
}

/** Turns the server's most specific error code into the user's language. */
export function describeError(error: unknown): string {
  if (!isApiError(error)) {
    return t('errors.unexpected');
  }
  if (error.code === 'sign_in_method_not_allowed') {
    return describeAllowedMethods(error.allowedMethods);
  }
  const code = [error.fields[0]?.code, error.code].find(isKnownCode);
  return t(`errors.${code ?? 'unexpected'}`);
}
