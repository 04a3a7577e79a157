import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastDismissed } from '../../store/slices/toasts.js';
import { ToastHost } from './ToastHost.jsx';
import { useAnnouncement } from './useAnnouncement.js';

const readingTime = (text) => 3000 + text.length * 50;

/** Mounted once, at the root: announces each toast and ends it, whichever host is drawing it. */
export function Toaster() {
  const toast = useSelector(selectToast);
  const dispatch = useDispatch();
  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => dispatch(toastDismissed()), readingTime(toast.text));
    return () => clearTimeout(timer);
  }, [dispatch, toast]);
  return <ToastHost />;
}
