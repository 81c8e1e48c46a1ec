import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { Notice } from '../ui/Notice';

/** Asks for the notification permission. After a refusal, only the system settings can grant it. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  const { notifier, openSystemSettings, crashReporter } = useServices();
  const isAppActive = useIsAppActive();
  const [isGranted, setIsGranted] = useState(true);
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    if (isAppActive) {
      notifier.hasPermission().then(setIsGranted, crashReporter.reportError);
    }
  }, [notifier, crashReporter, isAppActive]);

  async function requestPermission() {
    setIsGranted(await notifier.requestPermission());
    setHasAsked(true);
  }

  if (isGranted) {
    return null;
  }
  return hasAsked ? (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message={t('notifications.permissionRefused')}
      action={{
        label: t('common.systemSettings'),
        onPress: openSystemSettings,
      }}
    />
  ) : (
    <Notice
      tone="primary"
      icon="bell-ring-outline"
      message={t('notifications.permissionPrompt')}
      action={{ label: t('notifications.turnOn'), onPress: requestPermission }}
    />
  );
}
