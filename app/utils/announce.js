import Toast from 'react-native-toast-message';

const ICONS = { good: 'checkmark-circle', caution: 'cloud-offline-outline', danger: 'alert-circle' };

/** A passing word that something happened. Anything that the user must act on belongs in a Notice. */
export const announce = (text, tone = 'good') =>
  Toast.show({ text1: text, props: { tone, icon: ICONS[tone] }, visibilityTime: 2500 });
