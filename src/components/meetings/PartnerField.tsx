import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PairRead } from '../../api/generated';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Field } from '../ui/Field';
import { SelectCard } from '../ui/SelectCard';
import { Sheet } from '../ui/Sheet';

interface PartnerFieldProps {
  pairs: PairRead[];
  pairId: string;
  error?: string;
  onChange(pairId: string): void;
}

export function PartnerField({
  pairs,
  pairId,
  error,
  onChange,
}: PartnerFieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPair = pairs.find(({ id }) => id === pairId);

  function describePair({ partner, partnerRole }: PairRead) {
    return {
      title: partner.displayName,
      subtitle: t(`common.partnerRoles.${partnerRole}`),
      leading: <Avatar name={partner.displayName} />,
    };
  }

  function selectPair({ id }: PairRead) {
    onChange(id);
    setIsSheetOpen(false);
  }

  return (
    <Field label={t('meetingForm.partner')} error={error}>
      <SelectCard
        {...(selectedPair
          ? describePair(selectedPair)
          : {
              icon: 'account-outline',
              title: t('meetingForm.choosePartner'),
            })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('meetingForm.choosePartner')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            {pairs.map(pair => (
              <ChoiceRow
                key={pair.id}
                {...describePair(pair)}
                isSelected={pair.id === pairId}
                onPress={() => selectPair(pair)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Field>
  );
}
