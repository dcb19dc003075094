import { useDispatch } from 'react-redux';

import { useApi } from '../../api/ApiContext';
import { signIn } from './authActions';

export function useAuthRequests() {
  const api = useApi();
  const dispatch = useDispatch();

  async function exchangeCredentials(path, credentials) {
    /** @type {import('../../api/schema').IssuedToken} */
    const { token } = await api.post(path, credentials);
    await dispatch(signIn(token));
  }

  return {
    sendSignInCode: (email) => api.post('/auth/code', { email }),
    signInWithCode: (credentials) => exchangeCredentials('/auth/verify', credentials),
    signInWithPassword: (credentials) => exchangeCredentials('/auth/password', credentials),
    pairDevice: (code) => exchangeCredentials('/auth/pair', { code }),
  };
}
