import { z } from 'zod';
import { i18n } from './i18n';

const wordsForIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === '' || issue.input == null) return i18n.t('common.invalid.required');
  const isText = typeof issue.input === 'string';
  switch (issue.code) {
    case 'too_small':
      return i18n.t(`common.invalid.${isText ? 'short' : 'small'}`, { limit: issue.minimum });
    case 'too_big':
      return i18n.t(`common.invalid.${isText ? 'long' : 'large'}`, { limit: issue.maximum });
    case 'invalid_format':
      return i18n.t(`common.invalid.${issue.format === 'email' ? 'email' : 'other'}`);
    case 'invalid_type':
      return i18n.t(`common.invalid.${issue.expected === 'int' ? 'whole' : 'number'}`);
    default:
      return i18n.t('common.invalid.other');
  }
};

export function configureValidation() {
  // Unless it is jitless, zod compiles with eval, which the content security policy refuses.
  z.config({ jitless: true, customError: wordsForIssue });
}
