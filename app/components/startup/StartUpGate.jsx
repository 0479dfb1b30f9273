import { View } from 'react-native';
import { useNewRelease } from '../../hooks/useNewRelease';
import { stylesFor } from '../../hooks/usePalette';
import { useStartUp } from '../../hooks/useStartUp';
import BigButton from '../common/BigButton';
import NothingHere from '../common/NothingHere';

/** Holds the app back until this tab may work and the user's drafts have been read. */
export default function StartUpGate({ children }) {
  const styles = useStyles();
  const { phase, takeOver, retry } = useStartUp();
  const takeUpRelease = useNewRelease();

  return (
    <View style={styles.page}>
      {takeUpRelease && (
        <BigButton
          small
          look="tinted"
          icon="download-outline"
          label="Update the app"
          onPress={takeUpRelease}
        />
      )}
      {phase === 'ready' && children}
      {phase === 'elsewhere' && (
        <NothingHere
          icon="browsers-outline"
          title="Open in another tab"
          advice="One tab works at a time, so that no answer is overwritten."
          action={{ label: 'Use here', onPress: takeOver }}
        />
      )}
      {phase === 'unreadable' && (
        <NothingHere
          icon="alert-circle-outline"
          title="This device's storage cannot be read"
          advice="Your drafts have not been touched. If trying again does not help, restart the device."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </View>
  );
}

const useStyles = stylesFor((palette) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
}));
