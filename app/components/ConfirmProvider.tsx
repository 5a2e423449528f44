import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<(ConfirmOptions & { resolve(isConfirmed: boolean): void }) | null>(
    null,
  );
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet
          isVisible
          title={request.title}
          onClose={() => resolveRequest(false)}
          footer={
            <ButtonRow>
              <Button
                variant="secondary"
                label={request.cancelLabel ?? t('actions.cancel')}
                onPress={() => resolveRequest(false)}
              />
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => resolveRequest(true)}
              />
            </ButtonRow>
          }
        >
          <Text color="textMuted">{request.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/** Asks a yes-or-no question. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (confirm === null) {
    throw new Error('useConfirm was called outside a ConfirmProvider');
  }
  return confirm;
}
