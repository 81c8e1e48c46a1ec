import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PasswordSignInForm } from '../../components/auth/PasswordSignInForm';
import { OrganizationSheet } from '../../components/OrganizationSheet';
import { Button } from '../../components/ui/Button';
import { Logo } from '../../components/ui/Logo';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useSignIn } from '../../hooks/useSignIn';
import { describeError } from '../../i18n/describeError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { organizationSelected } from '../../store/sessionSlice';
import { sizes, spacing } from '../../theme/theme';
import { signInWithPassword, signInWithProvider } from '../../usecases/session';

/** With a session, it lists the user's organizations; without, it forgets the last used one. */
function OtherOrganizationButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasChoice = useAppSelector(
    state => state.session.memberships.length > 1,
  );
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t('signIn.otherOrganization')}
        onPress={() =>
          hasChoice
            ? setIsSwitcherOpen(true)
            : dispatch(organizationSelected(null))
        }
      />
      {isSwitcherOpen && (
        <OrganizationSheet onClose={() => setIsSwitcherOpen(false)} />
      )}
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { orgName, methods, runningMethod, error, retry, startAttempt } =
    useSignIn();
  const providers = methods.filter(method => method !== 'password');
  const hasPassword = methods.includes('password');
  // With the keyboard open, only the form is in view, so its errors show inside it.
  const [isPasswordAttempt, setIsPasswordAttempt] = useState(false);
  const isErrorInForm = isPasswordAttempt && hasPassword;
  const errorNotice = error ? (
    <Notice
      message={describeError(error)}
      action={retry && { label: t('common.tryAgain'), onPress: retry }}
    />
  ) : null;

  function submitProvider(provider: (typeof providers)[number]) {
    setIsPasswordAttempt(false);
    startAttempt({ method: provider, signIn: signInWithProvider(provider) });
  }

  function submitPassword(email: string, password: string) {
    setIsPasswordAttempt(true);
    startAttempt({
      method: 'password',
      signIn: signInWithPassword(email, password),
    });
  }

  return (
    <Screen>
      <ScreenScroll isForm>
        <Column gap="md" style={styles.content}>
          <Column gap="sm" align="center" style={styles.brand}>
            <Logo />
            <Text role="heading" variant="pageTitle">
              Throughline
            </Text>
            <Text color="textSecondary" centered>
              {orgName
                ? t('signIn.toOrganization', { name: orgName })
                : t('signIn.tagline')}
            </Text>
          </Column>
          {!isErrorInForm && errorNotice}
          {providers.map(provider => (
            <Button
              key={provider}
              variant="secondary"
              icon={provider}
              label={t('signIn.continueWith', {
                provider: t(`signIn.methods.${provider}`),
              })}
              isBusy={runningMethod === provider}
              onPress={() => submitProvider(provider)}
            />
          ))}
          {providers.length > 0 && hasPassword && (
            <Text variant="meta" centered>
              {t('signIn.or')}
            </Text>
          )}
          {hasPassword && (
            <PasswordSignInForm
              isBusy={runningMethod === 'password'}
              errorNotice={isErrorInForm && errorNotice}
              onSubmit={submitPassword}
            />
          )}
          {orgName ? <OtherOrganizationButton /> : null}
        </Column>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center' },
  brand: { paddingTop: spacing.xxl, paddingBottom: spacing.lg },
});
