import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PairRead, Person } from '../api/generated';
import { getFirstName } from '../utils/people';
import { Avatar } from './ui/Avatar';
import { ListCard } from './ui/Card';
import { ChoiceRow } from './ui/ChoiceRow';
import { Field } from './ui/Field';
import { SelectCard } from './ui/SelectCard';
import { Sheet } from './ui/Sheet';

/** Who owns a new item, and the pair that it is private to, if any. */
export const ownershipSchema = z.object({
  ownerId: z.string(),
  pairId: z.string().nullable(),
});

type Ownership = z.infer<typeof ownershipSchema>;

interface OwnershipFieldsProps {
  member: Person;
  pairs: PairRead[];
  value: Ownership;
  /** Describes who reads an item that is not private. */
  sharedOption: { title: string; subtitle: string };
  onChange(value: Ownership): void;
}

export function listPossibleOwners(
  member: Person,
  pairs: PairRead[],
): Person[] {
  return [
    { id: member.id, displayName: member.displayName },
    ...pairs.map(pair => pair.partner),
  ];
}

export function OwnershipFields({
  member,
  pairs,
  value,
  sharedOption,
  onChange,
}: OwnershipFieldsProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'owner' | 'visibility'>();
  const closeSheet = () => setOpenSheet(undefined);
  const owners = listPossibleOwners(member, pairs);
  const owner = owners.find(({ id }) => id === value.ownerId) ?? member;
  const privatePair = pairs.find(({ id }) => id === value.pairId);
  const ownerPairs = pairs.filter(({ partner }) =>
    [member.id, partner.id].includes(owner.id),
  );

  function describePerson({ id, displayName }: Person) {
    const title = id === member.id ? t('common.you') : displayName;
    return { title, leading: <Avatar name={displayName} size="sm" /> };
  }

  function describeVisibility(pair: PairRead | undefined) {
    if (!pair) {
      return { ...sharedOption, icon: 'account-group-outline' } as const;
    }
    const name = getFirstName(pair.partner.displayName);
    return {
      icon: 'lock-outline',
      title: t('ownership.privateWith', { name: pair.partner.displayName }),
      subtitle: t('ownership.privateHint', { name }),
    } as const;
  }

  /** A private item stays private when its owner changes, with the new owner's pair. */
  function selectOwner(ownerId: string) {
    const pairId =
      pairs.find(({ partner }) => partner.id === ownerId)?.id ?? value.pairId;
    onChange({ ownerId, pairId: value.pairId && pairId });
    closeSheet();
  }

  function selectPair(pair: PairRead | undefined) {
    onChange({ ...value, pairId: pair?.id ?? null });
    closeSheet();
  }

  return (
    <>
      <Field label={t('ownership.owner')}>
        <SelectCard
          {...describePerson(owner)}
          onPress={() => setOpenSheet('owner')}
        />
      </Field>
      <Field label={t('ownership.visibility')} hint={t('common.permanentHint')}>
        <SelectCard
          {...describeVisibility(privatePair)}
          onPress={() => setOpenSheet('visibility')}
        />
      </Field>
      {openSheet === 'owner' && (
        <Sheet title={t('ownership.owner')} onClose={closeSheet}>
          <ListCard>
            {owners.map(person => (
              <ChoiceRow
                key={person.id}
                {...describePerson(person)}
                isSelected={person.id === owner.id}
                onPress={() => selectOwner(person.id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
      {openSheet === 'visibility' && (
        <Sheet title={t('ownership.visibility')} onClose={closeSheet}>
          <ListCard>
            {[undefined, ...ownerPairs].map(pair => (
              <ChoiceRow
                key={pair?.id ?? 'shared'}
                {...describeVisibility(pair)}
                isSelected={pair === privatePair}
                onPress={() => selectPair(pair)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
