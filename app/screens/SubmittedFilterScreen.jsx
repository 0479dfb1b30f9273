import { StyleSheet } from 'react-native';
import Across, { FILL } from '../components/common/Across';
import BigButton from '../components/common/BigButton';
import ChoiceBox from '../components/common/ChoiceBox';
import Labelled from '../components/common/Labelled';
import Panel from '../components/common/Panel';
import ReadStatus from '../components/common/ReadStatus';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import TextField from '../components/common/TextField';
import TitleBar from '../components/common/TitleBar';
import { useSubmittedFilter } from '../hooks/useSubmittedFilter';

const Choice = (choice) => (
  <Labelled label={choice.label}>
    <ChoiceBox {...choice} />
  </Labelled>
);

export default function SubmittedFilterScreen() {
  const filter = useSubmittedFilter();
  const typing = { autoCorrect: false, autoComplete: 'off', style: FILL, onSubmitEditing: filter.apply };
  return (
    <ScreenFrame
      header={<TitleBar title="Filter" subtitle="Submitted checklists" />}
      dock={<BigButton label="Show checklists" onPress={filter.apply} />}
    >
      <ScrollBody>
        {filter.failedRead && <ReadStatus read={filter.failedRead} />}
        <Panel>
          <Choice label="Checklist" placeholder="All checklists" {...filter.template} />
          <Choice label="Person" placeholder="Everyone" {...filter.person} />
        </Panel>
        <Panel>
          <Choice label="Dates" placeholder="Any date" {...filter.span} />
          <Across style={styles.days}>
            <TextField label="First day" {...typing} {...filter.day('from')} />
            <TextField label="Last day" {...typing} {...filter.day('to')} />
          </Across>
        </Panel>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ days: { alignItems: 'flex-start' } });
