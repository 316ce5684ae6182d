import { render, screen } from '@testing-library/react-native';
import App from '../src/App';
import { settleApp } from './clock';
import { createSeededServices } from './storedData';

export async function launchApp(services) {
  // A new process has a new services object, so it opens its own store.
  render(<App services={{ ...services }} />);
  await settleApp();
}

/** Launches the app on the stored `data` of createSeededServices and returns its services. */
export async function renderApp(data) {
  const services = await createSeededServices(data);
  await launchApp(services);
  return services;
}

/** Simulates the system killing the app and the user opening it again. */
export async function relaunchApp(services) {
  screen.unmount();
  await launchApp(services);
}
