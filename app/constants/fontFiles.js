import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FACES } from './tokens';

export const FONT_FILES = {
  [FACES.regular]: Inter_400Regular,
  [FACES.strong]: Inter_600SemiBold,
  ...Ionicons.font,
};
