import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ConfirmContext} from '../../context/ConfirmContext';
import Dialog from './Dialog';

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

  function resolveRequest(isConfirmed) {
    setRequests(pending => pending.filter(other => other !== request));
    request.resolve(isConfirmed);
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
            {
              label: request.confirmLabel ?? t('ok'),
              variant: request.isDestructive ? 'danger' : 'primary',
              onPress: () => resolveRequest(true),
            },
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
