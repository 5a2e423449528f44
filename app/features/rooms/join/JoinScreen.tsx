import { zodResolver } from '@hookform/resolvers/zod';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { CodeScanner } from '@/app/components/camera/CodeScanner';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { FormTextField } from '@/app/components/FormFields';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Screen } from '@/app/components/Screen';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Text } from '@/app/components/Text';
import { selectAccount, selectIsSessionExpired } from '@/app/features/account/accountSlice';
import { useServices } from '@/app/services/ServicesProvider';
import { useAppSelector } from '@/app/store/hooks';
import { fonts } from '@/app/theme/tokens';
import type { GuestRole, JoinTarget } from '@/types/room';
import { parseJoinCode, parseJoinLink } from '@/utils/formats/joinLink';
import { addBreakPoints } from '@/utils/formats/addBreakPoints';

import { NoArNotice } from '../NoArNotice';
import { roomsApi } from '../roomsApi';
import { useSubmission } from '../useSubmission';
import { planJoin } from './joinPlan';
import { consumePendingJoin, setPendingJoin } from './pendingJoin';

const ROLES: GuestRole[] = ['participant', 'observer'];

const schema = z.object({ code: z.string().transform(parseJoinCode).pipe(z.string()), role: z.enum(ROLES) });

/** A link may repeat a parameter, which then arrives as an array. */
const linkSchema = z.object({
  code: z.string().catch(''),
  server: z.string().nullable().catch(null),
  role: z.enum(ROLES).catch('participant'),
});

function JoinForm({ link }: { link: z.infer<typeof linkSchema> }): ReactElement {
  const { t } = useTranslation('rooms');
  const confirm = useConfirm();
  const { server } = useServices();
  const accountServerUrl = useAppSelector(selectAccount)?.serverUrl ?? null;
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [joinRoom] = roomsApi.useJoinRoomMutation();
  const { attemptSave, failure, clearFailure } = useSubmission();
  const [linkedServerUrl, setLinkedServerUrl] = useState(link.server);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: link.code, role: link.role },
  });
  const selectedRole = useWatch({ control, name: 'role' });
  const plan = planJoin({ linkedServerUrl, accountServerUrl, isSessionExpired, server });

  function applyTarget({ code, serverUrl }: JoinTarget): void {
    setValue('code', code, { shouldValidate: formState.isSubmitted });
    setLinkedServerUrl(serverUrl);
    clearFailure();
  }

  async function executePlan(values: z.infer<typeof schema>): Promise<void> {
    if (plan.step === 'join') router.replace(`/rooms/${(await joinRoom(values).unwrap()).id}`);
    if (plan.step !== 'signIn') return;
    const isAllowed =
      !plan.isForeignServer ||
      (await confirm({
        title: t('join.foreign.question'),
        message: t(accountServerUrl ? 'join.foreign.switchMessage' : 'join.foreign.message', {
          server: addBreakPoints(plan.serverUrl ?? ''),
        }),
        confirmLabel: t('join.foreign.confirm'),
      }));
    if (!isAllowed) return;
    setPendingJoin(values.code);
    const serverParameter = plan.serverUrl === null ? undefined : { server: plan.serverUrl };
    const next = `/join?${new URLSearchParams({ ...values, ...serverParameter })}`;
    router.push({ pathname: '/sign-in', params: { ...serverParameter, next } });
  }
  const submitForm = handleSubmit((values) => attemptSave(() => executePlan(values)));

  const resumeJoin = useEffectEvent(() => {
    if (consumePendingJoin(link.code)) void submitForm();
  });
  const isReadyToJoin = useIsFocused() && plan.step === 'join';
  useEffect(() => {
    if (isReadyToJoin) resumeJoin();
  }, [isReadyToJoin]);

  return (
    <Screen
      title={t('join.title')}
      footer={
        <Button
          label={t(plan.step === 'signIn' ? 'join.signIn' : 'join.submit')}
          disabled={plan.step === 'refuse'}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">{t('join.introduction')}</Text>
      <CodeScanner
        parseCode={parseJoinLink}
        otherCodeMessage={t('join.scanner.otherCode')}
        onScan={applyTarget}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('invite.code')}
        hint={t('join.codeHint')}
        placeholder="––––––"
        translateError={() => t('join.invalidCode')}
        onChangeText={(text) => applyTarget(parseJoinLink(text) ?? { code: text, serverUrl: null })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        style={styles.code}
      />
      {failure && <Banner tone="danger" {...failure} />}
      {plan.step === 'refuse' && <Banner tone="danger" message={t(`join.refusedServer.${plan.problem}`)} />}
      {plan.step === 'signIn' && plan.isForeignServer && (
        <Banner
          tone="warning"
          icon="server-outline"
          title={t('join.foreign.title')}
          message={addBreakPoints(plan.serverUrl ?? '')}
        />
      )}
      <SectionHeader title={t('join.role')} />
      <ListGroup>
        {ROLES.map((role) => (
          <ListRow
            key={role}
            title={t(`roles.${role}`)}
            subtitle={t(`join.roles.${role}`)}
            isSelected={role === selectedRole}
            onPress={() => setValue('role', role)}
          />
        ))}
      </ListGroup>
      <NoArNotice />
    </Screen>
  );
}

/** Also opens before sign-in, from a link that carries the server's address. */
export function JoinScreen(): ReactElement {
  const link = linkSchema.parse(useLocalSearchParams());
  return <JoinForm key={JSON.stringify(link)} link={link} />;
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semibold, fontSize: 26, letterSpacing: 4, textAlign: 'center' },
});
