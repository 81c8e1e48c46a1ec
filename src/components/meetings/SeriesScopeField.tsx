import { useTranslation } from 'react-i18next';

import { ListCard } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';

export const SERIES_SCOPES = ['this', 'following'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

export function SeriesScopeField({
  value,
  onChange,
}: {
  value: SeriesScope;
  onChange(scope: SeriesScope): void;
}) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {SERIES_SCOPES.map(scope => (
        <ChoiceRow
          key={scope}
          title={t(`meetings.scopes.${scope}`)}
          isSelected={scope === value}
          onPress={() => onChange(scope)}
        />
      ))}
    </ListCard>
  );
}
