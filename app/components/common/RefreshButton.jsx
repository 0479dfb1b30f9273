import { Platform } from 'react-native';
import GlyphButton from './GlyphButton';

/** Phones pull to refresh, which a browser cannot. */
export default function RefreshButton({ read: { refresh, refreshing } }) {
  if (Platform.OS !== 'web') return null;
  return (
    <GlyphButton icon={refreshing ? 'hourglass-outline' : 'refresh'} label="Refresh" onPress={refresh} />
  );
}
