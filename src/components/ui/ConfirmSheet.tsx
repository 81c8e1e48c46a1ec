import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { Confirmation, type ConfirmationProps } from './Confirmation';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends ConfirmationProps {
  title: string;
}

export function ConfirmSheet({ title, ...confirmation }: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={confirmation.onClose}>
      <Confirmation {...confirmation} />
    </Sheet>
  );
}

interface OnlineConfirmSheetProps extends Omit<ConfirmSheetProps, 'isBusy'> {
  onConfirm(): Promise<unknown>;
}

/** A ConfirmSheet whose action needs a connection. It stays open when the action fails. */
export function OnlineConfirmSheet({
  onConfirm,
  ...props
}: OnlineConfirmSheetProps) {
  const [runAction, isRunning] = useOnlineAction();
  return (
    <ConfirmSheet
      {...props}
      isBusy={isRunning}
      onConfirm={() => runAction(onConfirm)}
    />
  );
}

export function DiscardSheet(
  props: Pick<ConfirmSheetProps, 'onConfirm' | 'onClose'>,
) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
    />
  );
}
