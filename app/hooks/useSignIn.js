import { useFormik } from 'formik';
import { useSelector } from 'react-redux';
import { object, string } from 'yup';
import { SERVER_IS_FIXED } from '../constants/server';
import { selectSession } from '../redux/sessionSlice';
import { readServerAddress } from '../utils/serverAddress';
import { useAction } from './useAction';
import { useDevice } from './useDevice';

const addressIn = (text) =>
  SERVER_IS_FIXED ? { url: text } : readServerAddress(text, { allowPlain: __DEV__ });

const validationSchema = object({
  username: string().trim().required('Enter your username'),
  password: string().required('Enter your password'),
  server: string().test((text, { createError }) => {
    const { problem } = addressIn(text ?? '');
    return !problem || createError({ message: () => problem });
  }),
});

export function useSignIn() {
  const device = useDevice();
  const { serverUrl, notice } = useSelector(selectSession);
  const attempt = useAction(({ server, username, password }) =>
    device.signIn({ serverUrl: addressIn(server).url, username: username.trim(), password }),
  );
  const form = useFormik({
    initialValues: { username: '', password: '', server: serverUrl },
    validationSchema,
    onSubmit: attempt.run,
  });

  return {
    field: (name) => ({
      value: form.values[name],
      onChangeText: (text) => form.setFieldValue(name, text),
      problem: form.submitCount > 0 ? form.errors[name] : undefined,
    }),
    submit: () => form.submitForm(),
    busy: attempt.busy,
    failure: attempt.failure,
    notice: form.submitCount === 0 ? notice : null,
  };
}
