import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CodeForm } from '@/app/components/account/CodeForm';
import { EmailForm } from '@/app/components/account/EmailForm';
import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { Text } from '@/app/components/Text';
import { TubeIllustration } from '@/app/components/TubeIllustration';
import { toApiError } from '@/app/services/api/errors';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import type { Account } from '@/types/account';
import { isSafeForAccountToken } from '@/utils/formats/privateNetwork';

import { requestSignInCode, SERVER_URL, verifySignInCode } from './session';

/** In `operatorCode` the server cannot send mail, so its operator issues the code. */
type Step = 'email' | 'mailedCode' | 'operatorCode';

interface SignInProps {
  onSignedIn(account: Account): void;
}

function SignInSteps({ onSignedIn }: SignInProps): ReactElement {
  const { t, i18n } = useTranslation(['workstation', 'account', 'common']);
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<Step>('email');

  async function sendCode(address: string): Promise<void> {
    setEmail(address);
    try {
      await requestSignInCode(address, i18n.language === 'zh' ? 'zh' : 'en');
      setStep('mailedCode');
    } catch (error) {
      if (toApiError(error).code !== 'mail_failed') throw error;
      setStep('operatorCode');
    }
  }

  return (
    <>
      {step === 'email' && <Text color="textMuted">{t('signIn.tagline')}</Text>}
      {step === 'mailedCode' && <Text color="textMuted">{t('account:code.message', { email })}</Text>}
      {step === 'operatorCode' && (
        <Banner
          tone="warning"
          title={t('signIn.noMailTitle')}
          message={t('signIn.noMailMessage', { email })}
        />
      )}
      {!window.isSecureContext && (
        <Banner tone="warning" title={t('signIn.insecureTitle')} message={t('signIn.insecureMessage')} />
      )}
      {step === 'email' ? (
        <EmailForm
          initialTarget={{ email, serverUrl: SERVER_URL }}
          onSubmit={(target) => sendCode(target.email)}
        />
      ) : (
        <>
          <CodeForm
            onVerify={async (code) => onSignedIn(await verifySignInCode(email, code))}
            onResend={() => sendCode(email)}
          />
          <Button
            isCompact
            variant="ghost"
            label={t('common:actions.back')}
            onPress={() => setStep('email')}
          />
        </>
      )}
    </>
  );
}

export function SignInPage({ onSignedIn }: SignInProps): ReactElement {
  const { t } = useTranslation('workstation');
  const { colors } = useTheme();
  // The page counts as much as the API: a script that was altered in transit could read the tokens.
  const isAllowed = [window.location.href, SERVER_URL].every(isSafeForAccountToken);

  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.page}
    >
      <TubeIllustration height={380} />
      <Card style={styles.card}>
        <Text role="heading" variant="largeTitle">
          {t('title')}
        </Text>
        {isAllowed ? (
          <SignInSteps onSignedIn={onSignedIn} />
        ) : (
          <Banner tone="danger" title={t('signIn.refusedTitle')} message={t('signIn.refusedMessage')} />
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 2 * spacing.xxl,
    padding: spacing.xl,
  },
  card: { width: 460, maxWidth: '100%', padding: spacing.xxl, gap: spacing.lg },
});
