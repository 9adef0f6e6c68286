import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/services';

import { startPhone } from './phone';

/** Renders the real routes for `phone`, starting at `initialUrl`. */
export async function renderApp(phone, initialUrl = '/') {
  await renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone.services}>{children}</ServicesContext>,
  });
}

/** Starts a phone that owns `records` and renders the route `url`. */
export async function openApp(url, records = {}) {
  const phone = await startPhone(records);
  await renderApp(phone, url);
  return phone;
}
