import { t } from 'i18next';
import { z } from 'zod';

import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '../../config/limits';
import { buildOptionalText, buildRequiredText } from '../../utils/formRules';

export const taskTextSchema = z.object({
  title: buildRequiredText(MAX_TITLE_LENGTH, () => t('taskForm.titleMissing')),
  description: buildOptionalText(MAX_DESCRIPTION_LENGTH),
});
