import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {FormikProvider, getIn, useFormik} from 'formik';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useConfirm} from '../../context/ConfirmContext';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {InputRegistryContext} from './InputRegistryContext';

function DiscardGuard({hasUnsavedChanges}) {
  const {t} = useTranslation('common', {keyPrefix: 'discard'});
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const isConfirmed = await confirm({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}

/**
 * Formik with the behaviour that every form shares:
 * - it submits once, however often its button is tapped;
 * - an invalid submit focuses the first invalid input;
 * - if `onSubmit` rejects, the input stays and SubmitButton shows the reason;
 * - with `confirmsDiscard`, leaving the screen with unsaved changes asks first.
 *
 * `initialValues` are read once. `onSubmit(values, {initialValues, ...formikHelpers})` only saves;
 * `onSaved(result)` then runs with the discard question off, and may navigate. To leave without the
 * question for another reason, such as a delete, set `confirmsDiscard` to false first.
 * `children` may be a function of the Formik state.
 */
export default function Form({
  initialValues,
  validationSchema,
  confirmsDiscard = false,
  onSubmit,
  onSaved,
  children,
}) {
  const getErrorMessage = useErrorMessage();
  const [firstValues] = useState(initialValues);
  const [inputRegistry] = useState(() => new Map());
  const [savedSubmission, setSavedSubmission] = useState(null);
  const isSavingRef = useRef(false);

  async function handleSubmit(values, helpers) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    helpers.setStatus(undefined);
    try {
      const result = await onSubmit(values, {
        ...helpers,
        initialValues: firstValues,
      });
      setSavedSubmission({result});
    } catch (error) {
      isSavingRef.current = false;
      helpers.setStatus({errorMessage: getErrorMessage(error)});
    }
  }

  const formik = useFormik({
    initialValues: firstValues,
    validationSchema,
    onSubmit: handleSubmit,
  });

  const handleSaved = useEffectEvent(({result}) => {
    // A form that closes on save stays locked, because it can still be tapped while it slides away.
    isSavingRef.current = Boolean(onSaved);
    if (onSaved) {
      Keyboard.dismiss();
      onSaved(result);
    }
  });
  useEffect(() => {
    if (savedSubmission) {
      handleSaved(savedSubmission);
    }
  }, [savedSubmission]);

  const focusInvalidInput = useEffectEvent(() => {
    const name = [...inputRegistry.keys()].find(key =>
      getIn(formik.errors, key),
    );
    inputRegistry.get(name)?.current?.focus();
  });
  useEffect(() => {
    if (formik.submitCount > 0 && !formik.isSubmitting) {
      focusInvalidInput();
    }
  }, [formik.submitCount, formik.isSubmitting]);

  return (
    <FormikProvider value={formik}>
      <InputRegistryContext value={inputRegistry}>
        {confirmsDiscard && (
          <DiscardGuard hasUnsavedChanges={formik.dirty && !savedSubmission} />
        )}
        {typeof children === 'function' ? children(formik) : children}
      </InputRegistryContext>
    </FormikProvider>
  );
}
