import { useOpenDraft } from '../../hooks/useOpenDraft';
import NothingHere from '../common/NothingHere';
import ScreenFrame from '../common/ScreenFrame';
import TitleBar from '../common/TitleBar';
import EndedDraft from './EndedDraft';

/** Calls `children` with the draft's version while it can be worked on, and shows why not otherwise. */
export default function DraftGate({ draftId, children }) {
  const { phase, version, retry } = useOpenDraft(draftId);
  if (phase === 'gone') return null;
  if (!version) {
    return (
      <ScreenFrame header={<TitleBar title="Checklist" />}>
        <NothingHere
          icon="cloud-download-outline"
          title="This device does not have the questions yet"
          advice="Your answers are safe. Connect to fetch this version of the checklist."
          action={{ label: 'Try again', busy: retry.busy, onPress: retry.run }}
        />
      </ScreenFrame>
    );
  }
  return phase === 'ended' ? <EndedDraft draftId={draftId} version={version} /> : children(version);
}
