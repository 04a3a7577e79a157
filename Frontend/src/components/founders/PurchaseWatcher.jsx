import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { followPurchases } from '../../store/slices/founders.js';

/** Lets a purchase that completes outside the offer screen reach the server. */
export function PurchaseWatcher() {
  const dispatch = useDispatch();
  useEffect(() => void dispatch(followPurchases()), [dispatch]);
  return null;
}
