import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../hooks/useOnlineAction';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { organizationSelected } from '../store/sessionSlice';
import { refreshMemberships } from '../usecases/session';
import { Avatar } from './ui/Avatar';
import { ListCard } from './ui/Card';
import { ChoiceRow } from './ui/ChoiceRow';
import { Sheet } from './ui/Sheet';

export function OrganizationSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { memberships, orgId: currentOrgId } = useAppSelector(
    state => state.session,
  );
  const [runAction] = useOnlineAction();

  useEffect(() => {
    // The stored list stays on screen when the request fails.
    dispatch(refreshMemberships()).catch(() => undefined);
  }, [dispatch]);

  function selectOrganization(orgId: string) {
    onClose();
    if (orgId !== currentOrgId) {
      runAction(async () => dispatch(organizationSelected(orgId)));
    }
  }

  return (
    <Sheet title={t('organizations.title')} onClose={onClose}>
      <ListCard>
        {memberships.map(({ orgId, orgName, role }) => (
          <ChoiceRow
            key={orgId}
            title={orgName}
            subtitle={t(`organizations.roles.${role}`)}
            leading={<Avatar name={orgName} />}
            isSelected={orgId === currentOrgId}
            onPress={() => selectOrganization(orgId)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
