import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../store/slices/toasts.js';

/** Gives `toast(text, tone)`; tone is 'info', 'good', 'caution' or 'danger'. */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback(
    (text, tone = 'info') => void dispatch(toastShown({ text, tone })),
    [dispatch],
  );
}
