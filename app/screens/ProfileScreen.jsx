import BigButton from '../components/common/BigButton';
import ConfirmDialog from '../components/common/ConfirmDialog';
import Notice from '../components/common/Notice';
import Panel from '../components/common/Panel';
import PersonCard from '../components/common/PersonCard';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import TitleBar from '../components/common/TitleBar';
import Words from '../components/common/Words';
import { useSignOut } from '../hooks/useSignOut';
import { useProfile } from '../hooks/useWorkspace';

export default function ProfileScreen() {
  const profile = useProfile();
  const signOut = useSignOut();
  return (
    <ScreenFrame
      tab
      header={<TitleBar tab title="Profile" />}
      dock={<BigButton look="plain" icon="log-out-outline" label="Sign out" onPress={signOut.begin} />}
    >
      <ScrollBody>
        <PersonCard profile={profile} detail={profile.username} />
        <Panel>
          <Words kind="detail">Server</Words>
          <Words kind="strong">{signOut.serverUrl}</Words>
        </Panel>
        {signOut.warning && !signOut.asking && <Notice tone="caution" title={signOut.warning} />}
      </ScrollBody>
      {signOut.asking && (
        <ConfirmDialog
          title="Sign out?"
          text={signOut.warning ?? 'Everything has now been sent.'}
          actions={[{ label: 'Sign out now', onPress: signOut.confirm }]}
          dismissLabel="Stay signed in"
          onDismiss={signOut.cancel}
        />
      )}
    </ScreenFrame>
  );
}
