import { lazy, useState } from 'react';
import NothingHere from '../components/common/NothingHere';
import ScreenFrame from '../components/common/ScreenFrame';
import TitleBar from '../components/common/TitleBar';

function NotFetched({ fetchAgain }) {
  return (
    <ScreenFrame header={<TitleBar title="Not loaded" />}>
      <NothingHere
        icon="cloud-download-outline"
        title="This screen is not on the device yet"
        advice="Connect and try again. If that does not help, reload the page."
        action={{ label: 'Try again', onPress: fetchAgain }}
      />
    </ScreenFrame>
  );
}

/** React.lazy for a screen. On its own, a fetch that fails would blank the whole app, and never be repeated. */
export function lazyScreen(load) {
  const attempt = () => lazy(() => load().catch(() => ({ default: NotFetched })));
  let latest = attempt();
  const renew = () => (latest = attempt());

  return function LazyScreen(props) {
    const [Screen, setScreen] = useState(latest);
    return <Screen {...props} fetchAgain={() => setScreen(renew())} />;
  };
}
