import { useTranslation } from 'react-i18next';

import {
  type AgendaTemplateRead,
  type MeetingRead,
  useListAgendaTemplatesQuery,
} from '../../api/generated';
import { useAppDispatch } from '../../store/hooks';
import { applyTemplate } from '../../usecases/agenda';
import { showToast } from '../../utils/toasts';
import { ListCard } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { Sheet } from '../ui/Sheet';

export function TemplateSheet({
  meeting,
  onClose,
}: {
  meeting: MeetingRead;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useListAgendaTemplatesQuery();

  function selectTemplate(template: AgendaTemplateRead) {
    const count = dispatch(applyTemplate(meeting, template));
    onClose();
    showToast(
      count > 0
        ? t('agenda.templateApplied', { count })
        : t('agenda.templateAlreadyApplied'),
    );
  }

  return (
    <Sheet
      title={t('agenda.applyTemplate')}
      subtitle={t('agenda.templateHint')}
      onClose={onClose}
    >
      <QueryState
        query={query}
        data={query.data}
        errorTitle={t('agenda.templatesLoadFailed')}
      >
        {templates =>
          templates.length === 0 ? (
            <EmptyCard
              icon="format-list-bulleted"
              message={t('agenda.noTemplates')}
            />
          ) : (
            <ListCard>
              {templates.map(template => (
                <ListRow
                  key={template.id}
                  title={template.name}
                  subtitle={template.items.join(' · ')}
                  trailing={<Icon name="plus" color="primary" />}
                  onPress={() => selectTemplate(template)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryState>
    </Sheet>
  );
}
