import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

import { CentredColumns } from '../components/CentredColumns';
import { InsecurePageNotice } from './InsecurePageNotice';
import { IS_SIGN_IN_ALLOWED, requestSignInCode, SERVER_URL, verifySignInCode } from './session';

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
        <>
          <Banner tone="warning" title={t('signIn.noMailTitle')} message={t('signIn.noMailMessage')} />
          <Text variant="captionStrong" selectable>{`python -m viscope issue-code ${email}`}</Text>
        </>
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

  return (
    <View role="main" style={[styles.page, { backgroundColor: colors.background }]}>
      <CentredColumns>
        <TubeIllustration height={380} />
        <Card style={styles.card}>
          <Text role="heading" variant="largeTitle">
            {t('title')}
          </Text>
          {IS_SIGN_IN_ALLOWED ? <SignInSteps onSignedIn={onSignedIn} /> : <InsecurePageNotice />}
        </Card>
      </CentredColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  card: { width: 460, maxWidth: '100%', padding: spacing.xxl, gap: spacing.lg },
});
