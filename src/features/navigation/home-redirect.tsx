import { Redirect } from 'expo-router';

/** Sends an unknown link to Live View, or to the gate that precedes it. */
export function HomeRedirect() {
  return <Redirect href="/" />;
}
