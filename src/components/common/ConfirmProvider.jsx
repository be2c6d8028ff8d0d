import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ConfirmContext} from '../../context/ConfirmContext';
import Dialog from './Dialog';

const DOUBLE_TAP_INTERVAL_MS = 600;

function getChoices({choices, confirmLabel, isDestructive}, t) {
  return (
    choices ?? [
      {
        label: confirmLabel ?? t('ok'),
        variant: isDestructive ? 'danger' : 'primary',
        value: true,
      },
    ]
  );
}

function ConfirmDialog({request, onAnswer}) {
  const {t} = useTranslation();
  const [enabledRequest, setEnabledRequest] = useState(null);
  const isDisabled = Boolean(request.isFollowUp) && enabledRequest !== request;

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setEnabledRequest(request),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [request]);

  return (
    <Dialog
      title={request.title}
      message={request.message}
      onDismiss={() => onAnswer(false)}
      actions={[
        ...getChoices(request, t).map(({value, ...action}) => ({
          ...action,
          disabled: isDisabled,
          onPress: () => onAnswer(value),
        })),
        request.cancelLabel !== null && {
          label: request.cancelLabel ?? t('cancel'),
          variant: 'text',
          onPress: () => onAnswer(false),
        },
      ]}
    />
  );
}

/** Shows the dialogs that `useConfirm` requests, one at a time. */
export default function ConfirmProvider({children}) {
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  const confirm = useCallback(options => {
    Keyboard.dismiss();
    return new Promise(resolve =>
      setRequests(pending => [...pending, {...options, resolve}]),
    );
  }, []);

  function resolveRequest(answer) {
    setRequests(pending => pending.filter(other => other !== request));
    request.resolve(answer);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog request={request} onAnswer={resolveRequest} />}
    </ConfirmContext>
  );
}
