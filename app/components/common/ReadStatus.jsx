import LoadingCards from './LoadingCards';
import NothingHere from './NothingHere';
import StaleNotice from './StaleNotice';

/** What stands above a read's data, or in its place: a skeleton, a failure, or the age of the device's copy. */
export default function ReadStatus({ read: { loading, failure, savedAt, refresh, refreshing } }) {
  if (loading) return <LoadingCards />;
  if (!failure) return null;
  if (savedAt) return <StaleNotice since={savedAt} reason={failure.message} />;
  return (
    <NothingHere
      icon={failure.unreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={failure.message}
      advice={failure.unreachable && 'This device has no copy of this yet.'}
      action={failure.definite ? undefined : { label: 'Try again', onPress: refresh, busy: refreshing }}
    />
  );
}
