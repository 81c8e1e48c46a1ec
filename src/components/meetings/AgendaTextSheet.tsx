import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { AgendaItemRead, MeetingRead } from '../../api/generated';
import { MAX_COMMENT_LENGTH } from '../../config/limits';
import { useSingleSubmit } from '../../hooks/useSingleSubmit';
import { useAppDispatch } from '../../store/hooks';
import { addAgendaItem, editAgendaItem } from '../../usecases/agenda';
import { buildRequiredText } from '../../utils/formRules';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

const schema = z.object({
  text: buildRequiredText(MAX_COMMENT_LENGTH, () => t('agenda.textMissing')),
});

interface AgendaTextSheetProps {
  meeting: MeetingRead;
  /** The item to edit, as it was when editing began. Without it the sheet adds an item. */
  item?: AgendaItemRead;
  onClose(): void;
}

export function AgendaTextSheet({
  meeting,
  item,
  onClose,
}: AgendaTextSheetProps) {
  const dispatch = useAppDispatch();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: item?.text ?? '' },
  });
  const submitForm = useSingleSubmit(handleSubmit, ({ text }) => {
    if (!item) {
      dispatch(addAgendaItem(meeting, text));
    } else if (text !== item.text) {
      dispatch(editAgendaItem(meeting, item, text));
    }
    onClose();
  });

  return (
    <Sheet
      title={item ? t('agenda.edit') : t('agenda.add')}
      hasTypedText={formState.isDirty}
      onOpened={() => setFocus('text')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="text"
        label={t('agenda.text')}
        placeholder={t('agenda.textPlaceholder')}
        multiline
      />
      <Button
        label={item ? t('common.save') : t('agenda.submit')}
        onPress={submitForm}
      />
    </Sheet>
  );
}
