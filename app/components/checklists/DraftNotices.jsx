import { useDraftNotices } from '../../hooks/useDraftNotices';
import { mergeInWords } from '../../utils/checklistWording';
import BigButton from '../common/BigButton';
import { Spaced } from '../common/CardList';
import Notice from '../common/Notice';
import VersionOffer from './VersionOffer';

export default function DraftNotices({ draftId, version }) {
  const notices = useDraftNotices(draftId);
  const { refusal, newest, canMove, offersVersion } = notices;
  const merged = mergeInWords(notices);
  if (!refusal && !merged && !canMove) return null;

  return (
    <Spaced>
      {Boolean(refusal) && (
        <Notice
          tone="danger"
          title="The server refused this draft. It is kept on this device."
          text={refusal}
          actions={[
            { label: 'Try again', onPress: notices.retry },
            notices.linked && { label: 'Remove the indent link', onPress: notices.unlink },
            newest && notices.clashes === 0 && { label: 'Copy to a new draft', onPress: notices.startNewest },
          ]}
        />
      )}
      {Boolean(merged) && (
        <Notice
          tone="caution"
          icon="git-compare-outline"
          title="Also edited on another device"
          text={merged}
        />
      )}
      {offersVersion && (
        <VersionOffer
          draftId={draftId}
          version={version}
          newest={newest}
          onKeep={notices.keepVersion}
          onStart={notices.startNewest}
        />
      )}
      {canMove && !offersVersion && (
        <BigButton small look="plain" label={`See version ${newest.version}`} onPress={notices.reconsider} />
      )}
    </Spaced>
  );
}
