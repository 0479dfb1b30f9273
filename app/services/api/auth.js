import { RECORD } from './http';

export const authCalls = (http) => ({
  login: (credentials) => http.post('/auth/login', credentials, { holds: 'profile' }),
  getProfile: () => http.get('/auth/me', RECORD),
  logout: () => http.post('/auth/logout', {}),
});
