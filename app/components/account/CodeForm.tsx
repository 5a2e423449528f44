import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { RequestErrorBanner } from '@/app/components/account/RequestErrorBanner';
import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Stack } from '@/app/components/Stack';
import { TextField } from '@/app/components/TextField';
import { showToast } from '@/app/components/toast';
import { hasErrorKind } from '@/app/services/api/errors';
import { fonts } from '@/app/theme/tokens';

interface CodeFormProps {
  /** The form shows the rejection of either callback. */
  onVerify(code: string): Promise<void>;
  onResend(): Promise<void>;
}

const CODE_LENGTH = 6;
const RESEND_DELAY_S = 30;

export function CodeForm({ onVerify, onResend }: CodeFormProps): ReactElement {
  const { t } = useTranslation('account');
  const [requestError, setRequestError] = useState<unknown>(null);
  const [isCodeInvalidated, setIsCodeInvalidated] = useState(false);
  const [isResending, setIsResending] = useState(false);
  const [resendDelayS, setResendDelayS] = useState(RESEND_DELAY_S);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(z.object({ code: z.string().length(CODE_LENGTH) })),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  useEffect(() => {
    if (resendDelayS === 0) return;
    const timer = setTimeout(() => setResendDelayS(resendDelayS - 1), 1000);
    return () => clearTimeout(timer);
  }, [resendDelayS]);

  const submitForm = handleSubmit(async ({ code }) => {
    setRequestError(null);
    try {
      await onVerify(code);
    } catch (error) {
      if (hasErrorKind(error, 'unauthorized')) {
        setError('code', { type: 'wrong' });
      } else if (hasErrorKind(error, 'rateLimited')) {
        setIsCodeInvalidated(true);
      } else {
        setRequestError(error);
      }
    }
  });

  function changeCode(text: string): void {
    // A pasted code may contain spaces, so the field has no maxLength that would cut it first.
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value && !formState.isSubmitting) void submitForm();
  }

  async function resendCode(): Promise<void> {
    setRequestError(null);
    setIsResending(true);
    try {
      await onResend();
      setResendDelayS(RESEND_DELAY_S);
      reset();
      setIsCodeInvalidated(false);
      showToast('success', t('code.resent'));
    } catch (error) {
      setRequestError(error);
    }
    setIsResending(false);
  }

  if (isCodeInvalidated) {
    return (
      <Stack>
        <Banner tone="danger" title={t('code.invalidated.title')} message={t('code.invalidated.message')} />
        <RequestErrorBanner error={requestError} />
        <Button label={t('code.resend')} isLoading={isResending} onPress={resendCode} />
      </Stack>
    );
  }
  return (
    <Stack>
      <TextField
        label={t('code.label')}
        value={field.value}
        onChangeText={changeCode}
        error={fieldState.error && t(fieldState.error.type === 'wrong' ? 'code.wrong' : 'code.incomplete')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <RequestErrorBanner error={requestError} />
      <Button label={t('code.verify')} isLoading={formState.isSubmitting} onPress={submitForm} />
      <Button
        variant="ghost"
        isCompact
        label={resendDelayS > 0 ? t('code.resendIn', { seconds: resendDelayS }) : t('code.resend')}
        disabled={resendDelayS > 0}
        isLoading={isResending}
        onPress={resendCode}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semibold, fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
