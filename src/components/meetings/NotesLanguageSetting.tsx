import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  type OrganizationUpdate,
  useUpdateOrganizationMutation,
} from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSnapshot } from '../../store/selectors';
import { ListCard } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const LANGUAGES = ['en', 'nb', 'sv', 'fi'] as const;

export function NotesLanguageSetting() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector(selectSnapshot);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [updateOrganization, { originalArgs }] =
    useUpdateOrganizationMutation();
  const [runAction, isRunning] = useOnlineAction();

  async function saveLanguage(organizationUpdate: OrganizationUpdate) {
    const organization = await updateOrganization({
      organizationUpdate,
    }).unwrap();
    dispatch(
      api.util.patchQueryData('getSnapshot', undefined, [
        { op: 'replace', path: ['organization'], value: organization },
      ]),
    );
    setIsSheetOpen(false);
  }

  if (!snapshot) {
    return null;
  }
  const { isAdmin } = snapshot.member;
  const { notesLanguage } =
    (isRunning && originalArgs?.organizationUpdate) || snapshot.organization;
  const languageName = t(`notesLanguage.names.${notesLanguage}`);
  return (
    <>
      <ListCard>
        <ListRow
          icon="translate"
          title={t('notesLanguage.title')}
          subtitle={
            isAdmin
              ? languageName
              : t('notesLanguage.setByAdmin', { language: languageName })
          }
          onPress={isAdmin ? () => setIsSheetOpen(true) : undefined}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet
          title={t('notesLanguage.title')}
          subtitle={t('notesLanguage.hint')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            {LANGUAGES.map(language => (
              <ChoiceRow
                key={language}
                title={t(`notesLanguage.names.${language}`)}
                isSelected={language === notesLanguage}
                onPress={() =>
                  runAction(() => saveLanguage({ notesLanguage: language }))
                }
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
