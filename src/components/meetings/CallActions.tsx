import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../store/hooks';
import { requestNotetaker } from '../../usecases/meetings';
import type { MeetingView } from '../../utils/meetings';
import { showToast } from '../../utils/toasts';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CallLinkSheet } from './CallLinkSheet';

function isNotetakerIdle({
  notetakerStatus,
  isNotetakerUnsent,
}: MeetingView): boolean {
  return !isNotetakerUnsent && ['none', 'failed'].includes(notetakerStatus);
}

function AddLinkButton({ meeting }: { meeting: MeetingView }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="link-variant"
        label={t('meetings.addLink')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CallLinkSheet
          meeting={meeting}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Join call and Send notetaker, for a meeting that has not ended. */
export function CallActions({ meeting }: { meeting: MeetingView }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { callUrl, isCallUrlSupported, isNotetakerConfigured } = meeting;

  if (!callUrl) {
    return <AddLinkButton meeting={meeting} />;
  }
  const joinCall = () =>
    Linking.openURL(callUrl).catch(() => showToast(t('meetings.joinFailed')));
  return (
    <>
      <Row wrap gap="md">
        <View style={styles.button}>
          <Button
            variant="tinted"
            icon="video-outline"
            label={t('meetings.join')}
            onPress={joinCall}
          />
        </View>
        {isCallUrlSupported &&
          isNotetakerConfigured &&
          isNotetakerIdle(meeting) && (
            <View style={styles.button}>
              <Button
                variant="secondary"
                icon="microphone-outline"
                label={t('notetaker.send')}
                onPress={() => dispatch(requestNotetaker(meeting))}
              />
            </View>
          )}
      </Row>
      {isCallUrlSupported && !isNotetakerConfigured && (
        <Text variant="meta">{t('errors.notetaker_not_configured')}</Text>
      )}
    </>
  );
}

// The buttons share a line while their labels fit, and stack otherwise.
const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
