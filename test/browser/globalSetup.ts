import { setStandInRate } from '../../dev/serverControls';
import { DEFAULT_RATE } from './fixtures';
import { startServer } from './startServer';

/** Starts one server for the whole run, and returns the function that stops it. */
export default async function startSharedServer() {
  const { url, stop } = await startServer();
  try {
    await setStandInRate(url, DEFAULT_RATE);
  } catch (error) {
    await stop();
    throw error;
  }
  process.env.TEST_SERVER_URL = url;
  return stop;
}
