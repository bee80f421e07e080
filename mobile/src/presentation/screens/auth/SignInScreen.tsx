import { signInStartSchema } from '@sivitas/contract';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getFailureCode } from '@core/apiError';
import { useSignInCallback, useStartSignIn } from '@hooks/auth/useSignIn';
import { useAppDispatch, useAppSelector } from '@hooks/useAppStore';
import { useLanguage } from '@hooks/useLanguage';
import {
  Button,
  Column,
  FormTextField,
  Hero,
  KawungFlower,
  Notice,
  OnlineButton,
  Screen,
  Text,
  useBottomInset,
  useFormSubmit,
  useTopInset,
  useValidatedForm,
} from '@presentation/components';
import { brandColors, createThemedStyles, radius, spacing, useTheme } from '@presentation/theme';
import { setLanguage } from '@store/preferencesSlice';

const formSchema = signInStartSchema.pick({ domain: true });

function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const { lastDomain, problem } = useAppSelector(state => state.session);
  const startSignIn = useStartSignIn();
  const { isCompleting } = useSignInCallback();
  const form = useValidatedForm(formSchema, { domain: lastDomain });
  const { errors, isSubmitting } = form.formState;

  const submitForm = useFormSubmit(form, ({ domain }) =>
    startSignIn(domain).catch((error: unknown) => {
      if (getFailureCode(error) !== 'not_found') throw error;
      form.setError('domain', { message: t('auth.unknownDomain') });
    }),
  );
  const problemMessage =
    problem && (problem === 'sign_in_failed' ? t('auth.failed') : t(`errors.codes.${problem}`));
  const errorMessage = errors.root?.message ?? problemMessage;

  return (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <FormTextField
        control={form.control}
        name="domain"
        label={t('auth.domainLabel')}
        placeholder={t('auth.domainPlaceholder')}
        icon="school-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <OnlineButton
        label={t('auth.continue')}
        isBusy={isSubmitting || isCompleting}
        onPress={submitForm}
      />
    </>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const topInset = useTopInset();
  const bottomInset = useBottomInset();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  return (
    <Screen isImmersive>
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        // Keeps Continue visible when the keyboard shrinks the screen.
        onLayout={() => scrollView.current?.scrollToEnd()}
        contentContainerStyle={styles.content}
      >
        <Hero justify="flex-end" padding="xxl" style={styles.hero}>
          <Column gap="xs" style={{ marginTop: topInset, marginBottom: spacing.xxxl }}>
            <KawungFlower size={52} color={brandColors.onHero} accentColor={brandColors.accent} />
            <Text variant="hero" color={brandColors.onHero} style={styles.appName}>
              {t('auth.appName')}
            </Text>
            <Text color={brandColors.onHeroSecondary} style={styles.tagline}>
              {t('auth.tagline')}
            </Text>
          </Column>
        </Hero>
        <View style={[styles.panel, { paddingBottom: bottomInset + spacing.lg }]}>
          <Column gap="xs">
            <Text role="heading" variant="headline">
              {t('auth.title')}
            </Text>
            <Text color={colors.textSecondary}>{t('auth.subtitle')}</Text>
          </Column>
          <SignInForm />
          <Button
            variant="text"
            size="small"
            icon="translate"
            label={t('auth.otherLanguage')}
            onPress={() => dispatch(setLanguage(language === 'en' ? 'id' : 'en'))}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1 },
  appName: { marginTop: spacing.lg },
  tagline: { fontSize: 17, lineHeight: 26 },
  panel: {
    gap: spacing.lg,
    marginTop: -radius.sheet,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
