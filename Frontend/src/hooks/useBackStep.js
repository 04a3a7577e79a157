import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While a screen shows a later step, Android's Back calls `stepBack` instead of leaving it. */
export function useBackStep(onLaterStep, stepBack) {
  const listening = useIsFocused() && onLaterStep && Platform.OS === 'android';
  const onBack = useEffectEvent(stepBack);

  useEffect(() => {
    if (!listening) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [listening]);
}
