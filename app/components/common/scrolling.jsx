import { Platform, RefreshControl } from 'react-native';
import { GAP } from '../../constants/tokens';

const CLEAR_OF_PILL = 64;

/** What every scrolling body has. With a `read`, a phone can pull it to refresh. */
export const scrollingProps = (read) => ({
  keyboardShouldPersistTaps: 'handled',
  // A browser's keyboard can scroll only what it can focus.
  ...Platform.select({
    web: { tabIndex: 0 },
    default: {
      refreshControl: read && <RefreshControl refreshing={read.refreshing} onRefresh={read.refresh} />,
    },
  }),
});

export const BODY_PADDING = {
  paddingHorizontal: GAP.base,
  paddingTop: GAP.hair,
  paddingBottom: CLEAR_OF_PILL,
};
