import axios from 'axios';
import { API_PREFIX } from '@alcove/common/names.js';
import { cancelledError, replyError } from './errors.js';

export const TIMEOUT_MS = 15_000;

export const bearer = (token) => ({ Authorization: `Bearer ${token}` });

/** An HTTP client whose calls resolve to the reply's body and reject with an AppError. */
export function createApi({ apiUrl, headers, signal, failure = replyError }) {
  const api = axios.create({ baseURL: apiUrl + API_PREFIX, timeout: TIMEOUT_MS, headers, signal });
  // A call's own signal replaces the client's, which must still stop a closed account from sending.
  api.interceptors.request.use((call) => (signal?.aborted ? { ...call, signal } : call));
  api.interceptors.response.use(
    (response) => response.data,
    (error) => {
      if (axios.isCancel(error)) throw cancelledError();
      throw failure(error.response?.status ?? 0, error.response?.data);
    },
  );
  return api;
}
