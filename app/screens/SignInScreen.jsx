import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import BigButton from '../components/common/BigButton';
import Notice from '../components/common/Notice';
import Panel from '../components/common/Panel';
import PasswordField from '../components/common/PasswordField';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import TextField from '../components/common/TextField';
import Words from '../components/common/Words';
import Nameplate from '../components/startup/Nameplate';
import { SERVER_IS_FIXED } from '../constants/server';
import { GAP } from '../constants/tokens';
import { useSignIn } from '../hooks/useSignIn';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

export default function SignInScreen() {
  const { field, submit, busy, failure, notice } = useSignIn();
  const password = useRef(null);
  return (
    <ScreenFrame
      dock={
        <>
          {notice && <Notice tone="caution" title={notice} text="Your drafts are waiting on this device." />}
          {failure && <Notice tone="danger" title={failure.message} />}
          <BigButton label={failure?.unreachable ? 'Try again' : 'Sign in'} busy={busy} onPress={submit} />
        </>
      }
    >
      <ScrollBody>
        <Nameplate />
        <Panel style={styles.fields}>
          <TextField
            label="Username"
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => password.current.focus()}
            {...AS_TYPED}
            {...field('username')}
          />
          <PasswordField
            ref={password}
            label="Password"
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
            {...field('password')}
          />
          {SERVER_IS_FIXED ? (
            <Words kind="detail">{`Server: ${field('server').value}`}</Words>
          ) : (
            <TextField label="Server address" inputMode="url" {...AS_TYPED} {...field('server')} />
          )}
        </Panel>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fields: { gap: GAP.base } });
