import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ConfirmContext} from '../../context/ConfirmContext';
import Dialog from './Dialog';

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

/** Shows the dialogs that `useConfirm` requests, one at a time. */
export default function ConfirmProvider({children}) {
  const {t} = useTranslation();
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
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onDismiss={() => resolveRequest(false)}
          actions={[
            ...getChoices(request, t).map(({value, ...action}) => ({
              ...action,
              onPress: () => resolveRequest(value),
            })),
            request.cancelLabel !== null && {
              label: request.cancelLabel ?? t('cancel'),
              variant: 'text',
              onPress: () => resolveRequest(false),
            },
          ]}
        />
      )}
    </ConfirmContext>
  );
}
