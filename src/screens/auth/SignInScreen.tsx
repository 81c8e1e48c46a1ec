import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { isApiError, isTransient } from '../../api/errors';
import { useGetSignInPolicyQuery } from '../../api/generated';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { TextField } from '../../components/ui/Field';
import { IconButton } from '../../components/ui/IconButton';
import { Logo } from '../../components/ui/Logo';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { describeError } from '../../i18n/describeError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sizes, spacing } from '../../theme/theme';
import { signInWithPassword } from '../../usecases/session';

const schema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^\S+@\S+\.\S+$/, { error: () => t('signIn.emailInvalid') }),
  password: z.string().min(1, { error: () => t('signIn.passwordMissing') }),
});

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const orgId = useAppSelector(state => state.session.orgId);
  const { data: policy } = useGetSignInPolicyQuery(
    orgId ? { orgId } : skipToken,
  );
  const [error, setError] = useState<unknown>();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [runAction, isRunning] = useOnlineAction(setError);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(({ email, password }) => {
    setError(undefined);
    runAction(() => dispatch(signInWithPassword(email, password)));
  });
  const canRetry =
    isApiError(error) && isTransient(error) && error.code !== 'no_membership';

  return (
    <Screen>
      <ScreenScroll isForm>
        <Column gap="lg" style={styles.content}>
          <Column gap="sm" align="center" style={styles.brand}>
            <Logo />
            <Text role="heading" variant="pageTitle">
              Throughline
            </Text>
            <Text color="textSecondary" centered>
              {policy
                ? t('signIn.toOrganization', { name: policy.orgName })
                : t('signIn.tagline')}
            </Text>
          </Column>
          {error ? (
            <Notice
              message={describeError(error)}
              action={
                canRetry
                  ? { label: t('common.tryAgain'), onPress: submitForm }
                  : undefined
              }
            />
          ) : null}
          <Card>
            <Column gap="lg">
              <TextField
                control={control}
                name="email"
                label={t('signIn.email')}
                inputMode="email"
                autoComplete="email"
                textContentType="username"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="next"
                onSubmitEditing={() => setFocus('password')}
              />
              <TextField
                control={control}
                name="password"
                label={t('signIn.password')}
                secureTextEntry={!isPasswordVisible}
                autoComplete="current-password"
                autoCapitalize="none"
                returnKeyType="go"
                onSubmitEditing={() => submitForm()}
                accessory={
                  <IconButton
                    icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                    color="textMuted"
                    label={
                      isPasswordVisible
                        ? t('signIn.hidePassword')
                        : t('signIn.showPassword')
                    }
                    onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                  />
                }
              />
              <Button
                label={t('signIn.submit')}
                isBusy={isRunning}
                onPress={submitForm}
              />
            </Column>
          </Card>
        </Column>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center' },
  brand: { paddingTop: spacing.xxl * 2, paddingBottom: spacing.lg },
});
