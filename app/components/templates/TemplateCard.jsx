import { StyleSheet, View } from 'react-native';
import { GAP, TARGET } from '../../constants/tokens';
import { usePalette } from '../../hooks/usePalette';
import { counted, dotted } from '../../utils/wording';
import Across, { FILL } from '../common/Across';
import BigButton from '../common/BigButton';
import ButtonRow from '../common/ButtonRow';
import Glyph from '../common/Glyph';
import Panel from '../common/Panel';
import StatusPill from '../common/StatusPill';
import Tappable from '../common/Tappable';
import Words from '../common/Words';

export default function TemplateCard({ template, onEdit, onVersions, onSwitch }) {
  const { name, version, active, questions } = template;
  const action = (label, onPress) => (
    <BigButton small look="plain" label={label} accessibilityLabel={`${label}: ${name}`} onPress={onPress} />
  );
  return (
    <Panel>
      <Tappable style={styles.opener} onPress={onEdit}>
        <View style={FILL}>
          <Words kind="strong">{name}</Words>
          <Across wrap style={styles.facts}>
            <StatusPill tone={active ? 'good' : 'neutral'} text={active ? 'Active' : 'Inactive'} />
            <Words kind="detail">{dotted(`Version ${version}`, counted(questions.length, 'question'))}</Words>
          </Across>
        </View>
        <Glyph name="create-outline" size={22} color={usePalette().accent} />
      </Tappable>
      <ButtonRow>
        {action('Versions', onVersions)}
        {action(active ? 'Deactivate' : 'Activate', onSwitch)}
      </ButtonRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  opener: { flexDirection: 'row', gap: GAP.tight, minHeight: TARGET.least },
  facts: { marginVertical: GAP.hair },
});
