import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { MenuSheet, type MenuSheetProps } from './MenuSheet';

/** The "More actions" button of a header. Without any item it renders nothing. */
export function MenuButton({ title, items }: Omit<MenuSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!items.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={title}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
