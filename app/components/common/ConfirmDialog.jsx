import { Keyboard, Modal, ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';
import { CORNER, GAP } from '../../constants/tokens';
import { stylesFor } from '../../hooks/usePalette';
import BigButton from './BigButton';
import Words from './Words';

/**
 * Render it to show it. Each of `actions` is a BigButton's props; a last button dismisses. The Modal gives
 * Paper's Dialog what it lacks: a role, a focus trap and the Escape key. It takes no text inputs.
 */
export default function ConfirmDialog({
  title,
  text,
  actions,
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onShow={Keyboard.dismiss}
      onRequestClose={onDismiss}
    >
      <Dialog visible dismissable={false} style={styles.dialog}>
        <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
          <Words kind="title" role="heading">
            {title}
          </Words>
          {Boolean(text) && <Words tone="quiet">{text}</Words>}
          {children}
          {actions.map((action) => (
            <BigButton key={action.label} {...action} />
          ))}
          <BigButton look="plain" label={dismissLabel} onPress={onDismiss} />
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

const useStyles = stylesFor((palette) => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    borderRadius: CORNER.card,
    backgroundColor: palette.card,
  },
  scroll: { marginTop: 0 },
  content: { gap: GAP.snug, padding: GAP.wide },
}));
