import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { PAPER_THEMES } from '../../constants/themes';
import Glyph from '../common/Glyph';
import ToastHost from './ToastHost';

const SETTINGS = { icon: ({ name, size, color }) => <Glyph name={name} size={size} color={color} /> };

export default function ThemeRoot({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <PaperProvider theme={PAPER_THEMES[scheme]} settings={SETTINGS}>
      <StatusBar style="auto" />
      {children}
      <ToastHost />
    </PaperProvider>
  );
}
