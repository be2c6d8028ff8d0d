import {useFormikContext} from 'formik';
import Button from '../common/Button';
import Notice from '../common/Notice';

/** Submits the Form, and shows above itself why a save failed. */
export default function SubmitButton(props) {
  const {status, isSubmitting, submitForm} = useFormikContext();
  return (
    <>
      {status?.errorMessage && (
        <Notice
          tone="negative"
          icon="alert-circle-outline"
          message={status.errorMessage}
        />
      )}
      <Button isLoading={isSubmitting} onPress={submitForm} {...props} />
    </>
  );
}
